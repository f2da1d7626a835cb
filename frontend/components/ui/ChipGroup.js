import styles from '@/styles/components/ui/ChipGroup.styles';

import Chip from './Chip';
import ChipRow from './ChipRow';
import Field from './Field';
import Row from './Row';

function WrappingRow(rowProps) {
  return <Row wrap gap="sm" {...rowProps} />;
}

/** A single choice among `options`. With `fill`, the chips span the row and wrap; otherwise they scroll. */
export default function ChipGroup({ label, options, value, onChange, error, hint, fill, 'aria-label': ariaLabel }) {
  const Container = fill ? WrappingRow : ChipRow;

  return (
    <Field label={label} error={error} hint={hint}>
      <Container role="radiogroup" aria-label={ariaLabel ?? label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={fill && styles.fill}
          />
        ))}
      </Container>
    </Field>
  );
}
