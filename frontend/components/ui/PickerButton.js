import { Keyboard } from 'react-native';

import styles from '@/styles/components/ui/Input.styles';

import AppPressable from './AppPressable';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';

/** The closed state of a picker: looks like an Input and shows `valueLabel` or `placeholder`. */
export default function PickerButton({ label, valueLabel, placeholder, error, hint, disabled, onPress }) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <AppPressable
        aria-label={valueLabel ? `${label}: ${valueLabel}` : label}
        disabled={disabled}
        onPress={handlePress}
        style={[styles.frame, Boolean(error) && styles.invalid, Boolean(valueLabel) && styles.opaque]}
      >
        <AppText color={valueLabel ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
          {valueLabel ?? placeholder}
        </AppText>
        <Icon
          name={disabled && valueLabel ? 'lock-closed-outline' : 'chevron-down'}
          color="textSecondary"
          style={styles.chevron}
        />
      </AppPressable>
    </Field>
  );
}
