import { Rect } from 'react-native-svg';
import { toRectProps } from '../../geometry';
import { Slab } from '../../materials';

const GRIP_HEIGHT = 12;

/** The color reaches both sides, so adjacent tablets form one band. */
export function ColorTablet({ width, height, fill }) {
  const gripY = (height - GRIP_HEIGHT) / 2;
  return (
    <>
      {/* The extra width hides the antialiased seam between adjacent tablets. */}
      <Rect
        {...toRectProps({ width: width + 1.5, height: height - GRIP_HEIGHT })}
        fill={fill}
      />
      {[-gripY, gripY].map(y => (
        <Slab
          key={y}
          area={{ y, width: width + 1.5, height: GRIP_HEIGHT }}
          radius={3}
          thickness={3}
        />
      ))}
    </>
  );
}
