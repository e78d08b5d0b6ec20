import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useSounds } from '../../sounds';
import { AccessibleRegion, StageDrawing, StageTouchArea } from '../../stage';
import { InstrumentKey } from './InstrumentKey';
import { recordBeat } from './instrumentState';
import { RhythmRows } from './RhythmRows';
import { useStrikeGesture } from './useStrikeGesture';

/**
 * Free play, which never completes. A part is `{ material, keys, recordsRhythm? }`,
 * and a key is `{ sound, label, bounds, center, radius, color }`.
 */
export function InstrumentEngine({ part }) {
  const { keys, material, recordsRhythm } = part;
  const playSound = useSounds(keys.map(key => key.sound));
  const strikeCounts = useSharedValue(keys.map(() => 0));
  const [turns, setTurns] = useState([]);

  const vibrateKey = keyIndex => {
    'worklet';
    strikeCounts.value = strikeCounts.value.map((count, index) =>
      index === keyIndex ? count + 1 : count,
    );
  };

  const playBeat = keyIndex => {
    playSound(keys[keyIndex].sound);
    if (recordsRhythm) {
      const beat = { keyIndex, time: Date.now() };
      setTurns(currentTurns => recordBeat(currentTurns, beat));
    }
  };

  const strikeKey = keyIndex => {
    'worklet';
    vibrateKey(keyIndex);
    scheduleOnRN(playBeat, keyIndex);
  };

  const replayBeat = keyIndex => {
    playSound(keys[keyIndex].sound);
    scheduleOnUI(vibrateKey, keyIndex);
  };

  const gesture = useStrikeGesture(
    keys.map(key => key.bounds),
    strikeKey,
  );

  return (
    <>
      <StageTouchArea gesture={gesture}>
        <StageDrawing>
          <material.Background keys={keys} />
        </StageDrawing>
        {keys.map((key, index) => (
          <InstrumentKey
            key={key.sound}
            instrumentKey={key}
            material={material}
            index={index}
            strikeCounts={strikeCounts}
          />
        ))}
        {keys.map((key, index) => (
          <AccessibleRegion
            key={key.sound}
            bounds={key.bounds}
            label={key.label}
            onActivate={() => scheduleOnUI(strikeKey, index)}
          />
        ))}
      </StageTouchArea>
      {recordsRhythm && (
        <RhythmRows turns={turns} keys={keys} onReplayBeat={replayBeat} />
      )}
    </>
  );
}
