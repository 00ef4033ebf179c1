import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import RestaurantRow from './RestaurantRow';

const idOf = (restaurant) => restaurant.id;

const renderRow = ({ item }) => (
  <View className="px-4 pb-2 pt-0.5">
    <RestaurantRow restaurant={item} />
  </View>
);

// A row that sorts to the top should be seen there, not pushed out of sight.
const KEEP_SCROLL_OFFSET = { disabled: true };

export default function RestaurantList({ restaurants, ...listProps }) {
  return (
    <FlashList
      data={restaurants}
      keyExtractor={idOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
