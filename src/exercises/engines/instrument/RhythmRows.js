import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Stroke } from '../../../illustrations/primitives';
import { palette, useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { useStageScale } from '../../stage';
import { getReplaySchedule } from './instrumentState';

const ROW = { x: 8, y: 4, width: 304, height: 60, gap: 6 };
const FIRST_BEAT_X = 82;
const TIMELINE_WIDTH = 198;
const MIN_TIMELINE_MS = 2000;

function RhythmRow({ turn, keys, rowIndex, onPress }) {
  const { colors } = useTheme();
  const scale = useStageScale();
  const schedule = getReplaySchedule(turn);
  const timelineMs = Math.max(MIN_TIMELINE_MS, schedule.at(-1)?.delayMs ?? 0);
  const isEmpty = turn.length === 0;
  const position = {
    left: ROW.x * scale,
    top: (ROW.y + rowIndex * (ROW.height + ROW.gap)) * scale,
  };

  return (
    <Pressable
      role="button"
      aria-label={strings.exercises.replayTurn[rowIndex]}
      disabled={isEmpty}
      onPress={onPress}
      style={({ pressed }) => [styles.row, position, pressed && styles.pressed]}
    >
      <Svg
        width={ROW.width * scale}
        height={ROW.height * scale}
        viewBox={`0 0 ${ROW.width} ${ROW.height}`}
      >
        <Rect
          width={ROW.width}
          height={ROW.height}
          rx={30}
          fill={colors.surfaceRaised}
        />
        <Circle
          cx={30}
          cy={30}
          r={24}
          fill={isEmpty ? colors.border : palette.green.shade}
        />
        <Stroke
          d="M24 20L40 30L24 40z"
          fill={palette.white.base}
          stroke={palette.white.base}
          width={3}
        />
        <Stroke d="M66 30H290" stroke={palette.wood.base} width={2.5} />
        {schedule.map(({ keyIndex, delayMs }, index) => (
          <Circle
            key={index}
            cx={FIRST_BEAT_X + (TIMELINE_WIDTH * delayMs) / timelineMs}
            cy={30}
            r={keys[keyIndex].radius / 5.5}
            fill={keys[keyIndex].color.base}
            stroke={colors.surfaceRaised}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </Pressable>
  );
}

/** Shows a rhythm above its echo, as beads on two strings. Pressing a row replays it. */
export function RhythmRows({ turns, keys, onReplayBeat }) {
  const timeoutIdsRef = useRef([]);
  const [rhythm = [], echo = []] = turns;

  useEffect(() => () => timeoutIdsRef.current.forEach(clearTimeout), []);

  function replayTurn(turn) {
    timeoutIdsRef.current.forEach(clearTimeout);
    timeoutIdsRef.current = getReplaySchedule(turn).map(
      ({ keyIndex, delayMs }) =>
        setTimeout(() => onReplayBeat(keyIndex), delayMs),
    );
  }

  return [rhythm, echo].map((turn, index) => (
    <RhythmRow
      key={index}
      turn={turn}
      keys={keys}
      rowIndex={index}
      onPress={() => replayTurn(turn)}
    />
  ));
}

const styles = StyleSheet.create({
  row: { position: 'absolute' },
  pressed: { opacity: 0.7 },
});
