import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { AppText, Button, Card, SectionHeader } from '../../../components';
import { getAuthorDate } from '../../../domain';
import { useAuthorName } from '../../../hooks/useAuthorName';
import { createObservationsSelector, selectToday } from '../../../state';
import { strings } from '../../../translations';
import { formatRelativeDate } from '../../../utils/format';

const PAGE_SIZE = 5;

function NoteCard({ observation }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const authorName = useAuthorName(observation);
  return (
    <Card
      onPress={() =>
        navigation.navigate('Observation', { observationId: observation.id })
      }
    >
      <AppText>{observation.note}</AppText>
      <AppText variant="caption" color="textMuted">
        {authorName} · {formatRelativeDate(getAuthorDate(observation), today)}
      </AppText>
    </Card>
  );
}

export function ActivityNotes({ child, activityId }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const selectObservations = useMemo(
    () => createObservationsSelector({ childId: child.id, activityId }),
    [child.id, activityId],
  );
  // One extra row reveals whether there is another page.
  const observations = useSelector(state =>
    selectObservations(state, visibleCount + 1),
  );

  if (observations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={strings.activities.notesTitle(child.name)} />
      {observations.slice(0, visibleCount).map(observation => (
        <NoteCard key={observation.id} observation={observation} />
      ))}
      {observations.length > visibleCount && (
        <Button
          variant="text"
          label={strings.activities.showMoreNotes}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
