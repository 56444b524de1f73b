import { useWindowDimensions } from 'react-native';

/** The window height divided by the font scale, so that one threshold covers every text size. */
export function useScaledHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale;
}
