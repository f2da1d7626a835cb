import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/styles/theme';

/** True on small phones and in phone landscape, where decoration gives way to content. */
export function useIsShortWindow() {
  return useWindowDimensions().height < SIZES.shortWindowHeight;
}
