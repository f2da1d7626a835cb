import { useTranslation } from 'react-i18next';

import styles from '@/styles/components/ui/StepperField.styles';

import AppText from './AppText';
import Card from './Card';
import Field from './Field';
import IconButton from './IconButton';
import Row from './Row';

export default function StepperField({ label, value, onChange, min, max, error }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Field label={label} error={error}>
        <Row gap="none" justify="space-between">
          <IconButton
            icon="remove"
            label={t('fields.decrease', { label })}
            variant="tinted"
            tone="neutral"
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <AppText variant="heading" aria-live="polite">
            {value}
          </AppText>
          <IconButton
            icon="add"
            label={t('fields.increase', { label })}
            variant="tinted"
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      </Field>
    </Card>
  );
}
