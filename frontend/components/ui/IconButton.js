import { useControlColors } from '@/hooks/ui/useControlColors';
import styles from '@/styles/components/ui/IconButton.styles';

import AppPressable from './AppPressable';
import Icon from './Icon';

export default function IconButton({ icon, label, variant = 'outline', tone, style, ...pressableProps }) {
  const { surfaceStyle, contentProps } = useControlColors(variant, tone);

  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, surfaceStyle, variant === 'outline' && styles.outline, style]}
      {...pressableProps}
    >
      <Icon name={icon} size="lg" {...contentProps} />
    </AppPressable>
  );
}
