import { useTranslation } from 'react-i18next';

import styles from '@/styles/components/ui/StepperField.styles';

import Card from './Card';
import Field from './Field';
import IconButton from './IconButton';
import Input from './Input';
import Row from './Row';

/** `onChange` receives a number from the buttons, and unvalidated text from the keyboard. */
export default function StepperField({ label, value, onChange, min, max, error }) {
  const { t } = useTranslation();
  const count = Math.trunc(Number(value)) || 0;

  function handleStep(delta) {
    onChange(Math.min(Math.max(count + delta, min), max));
  }

  return (
    <Card style={styles.card}>
      <Field label={label} error={error}>
        <Row gap="none">
          <IconButton
            icon="remove"
            label={t('fields.decrease', { label })}
            variant="tinted"
            tone="neutral"
            disabled={count <= min}
            onPress={() => handleStep(-1)}
          />
          <Input
            selectTextOnFocus
            aria-label={label}
            inputMode="numeric"
            value={String(value)}
            onChangeText={onChange}
            style={styles.frame}
            inputStyle={styles.input}
          />
          <IconButton
            icon="add"
            label={t('fields.increase', { label })}
            variant="tinted"
            disabled={count >= max}
            onPress={() => handleStep(1)}
          />
        </Row>
      </Field>
    </Card>
  );
}
