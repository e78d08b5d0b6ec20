import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { loadExercise } from '../exercises/registry';
import { Stage } from '../exercises/stage';
import { ServicesContext } from '../services/ServicesContext';
import { dragBetween, layOutStage } from './stageTouches';

/** Renders the first part of a drag exercise at scale 1 and returns its spies. */
export function renderDragExercise(exerciseId) {
  const { Engine, parts } = loadExercise(exerciseId);
  const spies = {
    onComplete: jest.fn(),
    onRender: jest.fn(),
    playSound: jest.fn(),
  };
  const sound = {
    loadSounds: () => ({ play: spies.playSound, release: () => {} }),
  };
  render(
    <ServicesContext value={{ sound }}>
      <Stage>
        <Profiler id="engine" onRender={spies.onRender}>
          <Engine part={parts[0]} onComplete={spies.onComplete} />
        </Profiler>
      </Stage>
    </ServicesContext>,
  );
  layOutStage();
  return spies;
}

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
