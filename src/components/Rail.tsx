import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/themes';

import { SectionLabel } from './SectionLabel';

interface RailProps<Item> {
  title: string;
  items: Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
}

/** A titled, horizontally scrolling row of cards. Nothing is drawn without items. */
export function Rail<Item>({ title, items, getKey, renderCard }: RailProps<Item>): ReactNode {
  if (items.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel title={title} />
      <FlatList
        horizontal
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderCard(item)}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
