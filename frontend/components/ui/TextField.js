import Field from './Field';
import Input from './Input';

export default function TextField({ label, onChange, error, hint, ...inputProps }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Input aria-label={label} invalid={Boolean(error)} onChangeText={onChange} {...inputProps} />
    </Field>
  );
}
