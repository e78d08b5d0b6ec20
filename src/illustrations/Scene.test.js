import {
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { lightColors } from '../theme/colors';
import { Scene } from './Scene';

const scene = [{ sprite: 'Bowl' }];

test('the background is the tint of the area', () => {
  render(<Scene scene={scene} area="math" />);

  expect(screen.root).toHaveStyle({
    backgroundColor: lightColors.areas.math.tint,
  });
});

test('a scene without an area has the tint of the "other" area', () => {
  render(<Scene scene={scene} />);

  expect(screen.root).toHaveStyle({
    backgroundColor: lightColors.areas.other.tint,
  });
});

test('a scene is hidden from screen readers', () => {
  render(<Scene scene={scene} area="math" />);

  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});
