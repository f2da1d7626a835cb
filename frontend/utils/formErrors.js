/** Sets each of `messagesByField` that names a field of the react-hook-form `form`. Returns whether any did. */
export function setFieldErrors(form, messagesByField) {
  const fieldErrors = Object.entries(messagesByField).filter(([name, message]) => message && name in form.getValues());
  fieldErrors.forEach(([name, message]) => form.setError(name, { message }));
  return fieldErrors.length > 0;
}
