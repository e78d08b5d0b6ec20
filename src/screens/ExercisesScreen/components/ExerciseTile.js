import { memo } from 'react';
import { useSelector } from 'react-redux';
import { AppText, PictureTile } from '../../../components';
import { loadExercise } from '../../../exercises/registry';
import { selectExerciseOpenedDates, selectToday } from '../../../state';
import { useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { formatRelativeDate } from '../../../utils/format';
import { KIND_AREAS } from '../kindAreas';

export const ExerciseTile = memo(function ExerciseTile({
  exerciseId,
  onOpen,
  style,
}) {
  const { colors } = useTheme();
  const today = useSelector(selectToday);
  const openedDate = useSelector(
    state => selectExerciseOpenedDates(state)[exerciseId],
  );
  const { kind, thumbnail } = loadExercise(exerciseId);
  const { title } = strings.exercises.byId[exerciseId];
  const kindLabel = strings.exercises.kinds[kind];
  const openedLabel =
    openedDate &&
    strings.exercises.lastOpened(formatRelativeDate(openedDate, today));
  const area = KIND_AREAS[kind];

  return (
    <PictureTile
      aria-label={[title, kindLabel, openedLabel].filter(Boolean).join(', ')}
      scene={thumbnail}
      area={area}
      onPress={() => onOpen(exerciseId)}
      style={style}
    >
      <AppText variant="label" style={{ color: colors.areas[area].text }}>
        {kindLabel}
      </AppText>
      <AppText variant="bodyStrong">{title}</AppText>
      {openedLabel && (
        <AppText variant="caption" color="textMuted">
          {openedLabel}
        </AppText>
      )}
    </PictureTile>
  );
});
