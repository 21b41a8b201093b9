import { FlashList } from '@shopify/flash-list';
import type { Food } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, PAGE_PADDING } from '../../constants/layout';
import { ListCardItem } from '../layout/ListCard';

type Props = {
  foods: Food[];
  renderFood: (food: Food) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
};

/** A virtualized card of food rows that fills a screen. */
export function FoodList({
  foods,
  renderFood,
  header,
  footer,
}: Props): ReactNode {
  return (
    <FlashList
      data={foods}
      keyExtractor={food => food.id}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={foods.length}>
          {renderFood(item)}
        </ListCardItem>
      )}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        <View style={foods.length > 0 && styles.footer}>{footer}</View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
  header: { gap: GAP, paddingBottom: GAP },
  footer: { paddingTop: GAP },
});
