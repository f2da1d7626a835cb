import { View } from 'react-native';

import { useControlColors } from '@/hooks/ui/useControlColors';
import styles from '@/styles/components/ui/Avatar.styles';
import { getInitials } from '@/utils/names';

import AppText from './AppText';

export default function Avatar({ name, tone }) {
  const { surfaceStyle, contentProps } = useControlColors('tinted', tone);

  return (
    <View aria-hidden style={[styles.avatar, surfaceStyle]}>
      <AppText variant="bodyStrong" allowFontScaling={false} {...contentProps}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
