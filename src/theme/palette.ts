import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

const LIGHT_PALETTE = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.07)',
  fill: 'rgba(120, 120, 128, 0.14)',
  track: 'rgba(120, 120, 128, 0.32)',
  separator: 'rgba(60, 60, 67, 0.18)',
  text: '#000000',
  secondary: '#636368',
  accent: '#A85A00',
  onAccent: '#FFFFFF',
  danger: '#C4160C',
  success: '#1B7A34',
};

export type Palette = typeof LIGHT_PALETTE;
export type Tone = 'text' | 'secondary' | 'accent' | 'onAccent' | 'danger' | 'success';

export const DARK_PALETTE: Palette = {
  background: '#000000',
  card: '#1C1C1E',
  cardShadow: '0 0 0 0.5px rgba(255, 255, 255, 0.12)',
  fill: 'rgba(120, 120, 128, 0.28)',
  track: 'rgba(255, 255, 255, 0.28)',
  separator: 'rgba(84, 84, 88, 0.6)',
  text: '#FFFFFF',
  secondary: '#B8B8BF',
  accent: '#FFB23E',
  onAccent: '#1F1200',
  danger: '#FF6961',
  success: '#4CD964',
};

/** Colours that are the same in light and dark. */
export const Fixed = {
  white: '#FFFFFF',
  black: '#000000',
  record: '#E5251A',
  /** Dark enough for secondary text over a white scene. */
  overlay: 'rgba(18, 18, 20, 0.8)',
  overlayEdge: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  edgeScrim: 'rgba(0, 0, 0, 0.3)',
  mask: 'rgba(0, 0, 0, 0.78)',
  guide: 'rgba(255, 255, 255, 0.85)',
} as const;

export const TileColor = {
  amber: '#D97706',
  blue: '#0A7AFF',
  green: '#28A745',
  purple: '#8E5BE8',
  teal: '#1497AE',
  gray: '#7C7C82',
} as const;

/** True inside Viewfinder, which is dark whatever the system says. */
export const AlwaysDarkContext = createContext(false);

export function usePalette(): Palette {
  const isAlwaysDark = use(AlwaysDarkContext);
  return useColorScheme() === 'dark' || isAlwaysDark ? DARK_PALETTE : LIGHT_PALETTE;
}
