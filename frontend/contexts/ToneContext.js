import { createContext, useContext } from 'react';

import { TONES } from '@/styles/theme';

/** Holds the name of the current screen's task colour. */
export const ToneContext = createContext('brand');

/** Returns the colours of `toneName`, or of the screen's task when it is omitted. */
export function useTone(toneName) {
  const taskToneName = useContext(ToneContext);
  return TONES[toneName ?? taskToneName];
}
