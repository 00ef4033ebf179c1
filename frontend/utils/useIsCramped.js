import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const NARROWEST_SIDE_BY_SIDE = 280;

/** True when the text is so large for the screen that it needs the whole width to itself. */
export function useIsCramped() {
  return useWindowDimensions().width / useTextScale() < NARROWEST_SIDE_BY_SIDE;
}
