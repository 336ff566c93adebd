import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { closePanel } from '@/stores/viewfinder';
import { Size, Spacing } from '@/theme/tokens';

interface PanelHeaderProps extends PropsWithChildren {
  title: string;
  onBack?(): void;
}

export function PanelHeader({ title, onBack, children }: PanelHeaderProps): ReactElement {
  return (
    <View style={[styles.column, styles.header]}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <AppText
        role="heading"
        variant={onBack ? 'headline' : 'title'}
        numberOfLines={1}
        style={[styles.fill, !onBack && styles.title]}
      >
        {title}
      </AppText>
      {children}
      <IconButton icon="close" label="Close" tone="text" onPress={closePanel} />
    </View>
  );
}

export function PanelScroll({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

interface PanelListProps<Item> {
  items: Item[];
  renderRow(item: Item): ReactElement;
}

/** A list of cards that stays smooth with thousands of items. */
export function PanelList<Item extends { id: string }>({
  items,
  renderRow,
}: PanelListProps<Item>): ReactElement {
  return (
    <View style={[styles.column, styles.fill]}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <Card style={styles.item}>{renderRow(item)}</Card>}
      />
    </View>
  );
}

export function PanelFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.column, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: Size.readableWidth, alignSelf: 'center' },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: Spacing.xs },
  title: { paddingLeft: Spacing.md },
  scrollContent: { flexGrow: 1, gap: Spacing.lg, padding: Spacing.md, paddingTop: Spacing.xs },
  item: { marginHorizontal: Spacing.md, marginVertical: Spacing.xs },
  footer: { padding: Spacing.md, paddingTop: Spacing.sm },
});
