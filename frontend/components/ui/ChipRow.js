import { ScrollView } from 'react-native';

import styles from '@/styles/components/ui/ChipRow.styles';

export default function ChipRow(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}
