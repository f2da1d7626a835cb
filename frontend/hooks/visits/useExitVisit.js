export function useExitVisit() {
  return async () => false;
}
