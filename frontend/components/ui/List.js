import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import styles from '@/styles/components/ui/List.styles';

// FlashList keeps the first visible row in position by default, which hides rows added above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

function getItemId(item) {
  return item.id;
}

export default function List(listProps) {
  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
