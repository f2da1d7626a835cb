export function isLoaded() {
  return true;
}

export function useFonts() {
  return [true, null];
}
