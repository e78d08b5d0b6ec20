import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { dragBetween } from './stageTouches';

/** Returns the center of the first `loose-<value>`, `placed-<value>` or `target-<id>`. */
export function getCenter(testID) {
  const { left, top, width, height } = StyleSheet.flatten(
    screen.getAllByTestId(testID)[0].props.style,
  );
  return { x: left + width / 2, y: top + height / 2 };
}

/** Drags a loose piece for each `[value, targetId]` of `moves`. */
export async function playMoves(...moves) {
  for (const [value, targetId] of moves) {
    await dragBetween(
      getCenter(`loose-${value}`),
      getCenter(`target-${targetId}`),
    );
  }
}

export function getPlacedLabels() {
  return screen
    .queryAllByTestId(/^placed-/)
    .map(({ props }) => props['aria-label'])
    .sort();
}
