import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/ui/Input.styles';
import { COLORS } from '@/styles/theme';

import AppPressable from './AppPressable';
import Icon from './Icon';

/** A framed TextInput with an optional leading `icon` and trailing `action` button. */
export default function Input({ icon, action, invalid, style, inputStyle, onFocus, onBlur, ...inputProps }) {
  const { color, border } = useTone();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.frame, isFocused && { borderColor: color }, invalid && styles.invalid, style]}>
      {icon && <Icon name={icon} color="textSecondary" style={[styles.icon, isFocused && { color }]} />}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.textSecondary}
        cursorColor={color}
        selectionColor={border}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.text, styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {action && (
        <AppPressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Icon name={action.icon} color="textSoft" />
        </AppPressable>
      )}
    </View>
  );
}
