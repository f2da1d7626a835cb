import { useController } from 'react-hook-form';

/** Binds the field component `as` to the react-hook-form field `name`. */
export default function FormField({ control, name, rules, as: FieldComponent, onChange, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value } = field;

  function handleChange(newValue, ...details) {
    field.onChange(newValue);
    onChange?.(newValue, ...details);
  }

  return (
    <FieldComponent ref={ref} value={value} error={fieldState.error?.message} onChange={handleChange} {...fieldProps} />
  );
}
