import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 720;

export const useIsTablet = () =>
  useWindowDimensions().width >= MIN_TABLET_WIDTH;
