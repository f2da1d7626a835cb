import { ScrollView } from 'react-native';

import styles from '@/styles/components/ui/Scroller.styles';

export default function Scroller({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
