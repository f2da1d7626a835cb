export function useRealtime() {}
