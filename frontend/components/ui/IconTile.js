import { View } from 'react-native';

import { useControlColors } from '@/hooks/ui/useControlColors';
import styles from '@/styles/components/ui/IconTile.styles';

import Icon from './Icon';

export default function IconTile({ icon, iconSize = 'lg', tone, variant = 'tinted', style }) {
  const { surfaceStyle, contentProps } = useControlColors(variant, tone);

  return (
    <View style={[styles.tile, variant === 'filled' && styles.round, surfaceStyle, style]}>
      <Icon name={icon} size={iconSize} {...contentProps} />
    </View>
  );
}
