import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A `Path` whose `d` follows the shared value `pathData` on the UI thread. */
export function DerivedPath({ pathData, ...pathProps }) {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.value }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}
