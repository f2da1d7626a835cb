import { ActivityIndicator } from 'react-native';

import { useTone } from '@/contexts/ToneContext';
import { useControlColors } from '@/hooks/ui/useControlColors';
import styles from '@/styles/components/ui/Button.styles';
import { COLORS, SPACING } from '@/styles/theme';

import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

export default function Button({
  label,
  icon,
  variant = 'filled',
  size = 'large',
  tone,
  loading,
  disabled,
  style,
  ...pressableProps
}) {
  const { color, glow } = useTone(tone);
  const { surfaceStyle, contentProps } = useControlColors(variant, tone);
  const hasGlow = variant === 'filled' && size !== 'compact' && !disabled;

  return (
    <AppPressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        surfaceStyle,
        hasGlow && { boxShadow: `0 ${SPACING.xs}px ${SPACING.lg}px ${glow}` },
        loading && styles.loading,
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={variant === 'filled' ? COLORS.onAccent : color} />}
      {icon && !loading && <Icon name={icon} size={size === 'tile' ? 'xl' : 'md'} {...contentProps} />}
      <AppText variant={size === 'large' ? 'button' : 'secondaryStrong'} style={styles.label} {...contentProps}>
        {label}
      </AppText>
    </AppPressable>
  );
}
