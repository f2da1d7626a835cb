import AppText from './AppText';
import Column from './Column';
import FieldError from './FieldError';

/** Puts a label above a control, and its error or hint below. */
export default function Field({ label, error, hint, children }) {
  return (
    <Column gap="sm">
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? <FieldError message={error} /> : Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </Column>
  );
}
