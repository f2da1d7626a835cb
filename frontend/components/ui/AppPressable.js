import { useRef } from 'react';
import { Platform, Pressable } from 'react-native';

import styles from '@/styles/components/ui/AppPressable.styles';

function cancelEnterKey(event) {
  if (event.nativeEvent.key === 'Enter') {
    event.preventDefault();
    event.stopPropagation();
  }
}

/**
 * The base of every control. Presses are ignored while the promise returned by `onPress` is pending.
 *
 * A physical reader is a keyboard that ends each scan with Enter, which would activate a focused
 * control. Controls therefore decline key focus and cancel Enter.
 */
export default function AppPressable({ onPress, role = 'button', disabled, style, ...pressableProps }) {
  const isPendingRef = useRef(false);

  function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result?.finally) {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  // On Android, focusable={false} also removes the click listener that accessibility services invoke.
  const activationProps = Platform.OS === 'android' && {
    // `role` takes precedence, but the native action handler throws when `accessibilityRole` is unset.
    accessibilityRole: 'button',
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: disabled ? undefined : handlePress,
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      focusable={false}
      onKeyDownCapture={cancelEnterKey}
      onPress={handlePress}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...activationProps}
      {...pressableProps}
    />
  );
}
