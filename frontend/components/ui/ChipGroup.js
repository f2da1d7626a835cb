import styles from '@/styles/components/ui/ChipGroup.styles';

import Chip from './Chip';
import ChipRow from './ChipRow';
import Field from './Field';

/** A single choice among `options`. With `fill`, the chips grow to span the row. */
export default function ChipGroup({ label, options, value, onChange, error, hint, fill, 'aria-label': ariaLabel }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <ChipRow role="radiogroup" aria-label={ariaLabel ?? label}>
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
      </ChipRow>
    </Field>
  );
}
