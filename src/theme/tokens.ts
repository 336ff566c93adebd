import type { TextStyle, ViewStyle } from 'react-native';

export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const Corner = {
  chip: { borderRadius: 10, borderCurve: 'continuous' },
  control: { borderRadius: 14, borderCurve: 'continuous' },
  card: { borderRadius: 16, borderCurve: 'continuous' },
  sheet: { borderRadius: 24, borderCurve: 'continuous' },
  round: { borderRadius: 999 },
} as const satisfies Record<string, ViewStyle>;

export const Size = { touch: 44, row: 50, iconTile: 30, readableWidth: 640 } as const;

export const Typography = {
  largeTitle: { fontSize: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 22, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  subhead: { fontSize: 15, lineHeight: 20 },
  footnote: { fontSize: 13, lineHeight: 18 },
  readout: { fontSize: 13, fontWeight: '600', fontVariant: ['tabular-nums'] },
  caption: { fontSize: 11, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export const Animation = {
  spring: { damping: 24, stiffness: 420, mass: 0.7 },
  fadeMs: 220,
  staggerMs: 40,
  riseDistance: 12,
} as const;
