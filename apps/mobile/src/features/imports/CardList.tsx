import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_INSET, space } from '@/theme';
import { Column } from '@/ui/Column';
import { ListCell } from '@/ui/ListCell';

type CardListProps<Item> = {
  items: readonly Item[];
  /** Cards of one type are alike enough to be reused for each other. */
  typeOf: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  /** What stands above the cards, and scrolls with them. */
  children: ReactNode;
};

/** A screen's whole body, with only a screenful of its cards drawn. */
export function CardList<Item extends { key: string }>({
  items,
  typeOf,
  renderCard,
  children,
}: CardListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={typeOf}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      ListHeaderComponent={<Column style={styles.header}>{children}</Column>}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_INSET, paddingBottom: space.sm },
  header: { paddingTop: space.xxs, paddingBottom: space.sm },
  card: { paddingBottom: space.xs },
});
