import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { loadExercise } from '../exercises/registry';
import { Stage } from '../exercises/stage';
import { ServicesContext } from '../services/ServicesContext';
import { layOutStage } from './stageTouches';

/** Renders the first part of an exercise. `onRender` is called on each later React commit. */
export function renderEngine(exerciseId, partOverrides) {
  const { Engine, parts } = loadExercise(exerciseId);
  const part = { ...parts[0], ...partOverrides };
  const onComplete = jest.fn();
  const onRender = jest.fn();
  const playedSounds = [];
  const soundBank = {
    play: name => playedSounds.push(name),
    release: () => {},
  };

  render(
    <GestureHandlerRootView>
      <ServicesContext value={{ sound: { loadSounds: () => soundBank } }}>
        <Stage>
          <Profiler id="engine" onRender={onRender}>
            <Engine part={part} onComplete={onComplete} />
          </Profiler>
        </Stage>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  layOutStage();
  onRender.mockClear();

  return { onComplete, onRender, playedSounds };
}

/** Runs timers and animation frames. Requires Jest's fake timers. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
