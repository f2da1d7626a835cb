import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import styles from '@/styles/components/ui/List.styles';

// FlashList keeps the first visible row in position by default, which hides rows added above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/** Sends a late layout event to the cell's current handler. FlashList throws on the index of a removed row. */
function Cell({ onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View onLayout={(event) => onLayoutRef.current?.(event)} {...viewProps} />;
}

function getItemId(item) {
  return item.id;
}

export default function List(listProps) {
  return (
    <FlashList
      keyExtractor={getItemId}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
