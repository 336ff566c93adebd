import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { Spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { RiseIn } from './RiseIn';

interface SectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** A card of rows with hairlines between them. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="footnote" tone="secondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.separator, { backgroundColor: palette.separator }]} />}
            <RiseIn index={index}>{row}</RiseIn>
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="footnote" tone="secondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.sm },
  title: { paddingHorizontal: Spacing.lg, fontWeight: '600' },
  footer: { paddingHorizontal: Spacing.lg },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: Spacing.lg },
});
