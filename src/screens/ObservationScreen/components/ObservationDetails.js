import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActivityLinks,
  AppText,
  Card,
  ObservationAuthor,
  ObservationPhoto,
  ReadOnlyNotice,
  ScreenTitle,
  SyncNotices,
} from '../../../components';
import { getAuthorDate, hasPhoto } from '../../../domain';
import { selectToday } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatRelativeDate } from '../../../utils/format';

export function ObservationDetails({ observation, child }) {
  const today = useSelector(selectToday);
  return (
    <>
      <ScreenTitle
        title={formatRelativeDate(getAuthorDate(observation), today)}
        description={strings.journal.childJournal(child.name)}
      />
      <SyncNotices />
      <ReadOnlyNotice child={child} />
      <Card isFlush>
        {hasPhoto(observation) && (
          <ObservationPhoto observation={observation} size="full" />
        )}
        <View style={styles.body}>
          <AppText selectable variant="bodyLarge">
            {observation.note}
          </AppText>
          <ObservationAuthor observation={observation} />
        </View>
      </Card>
      <ActivityLinks
        title={strings.journal.linkedActivity}
        activityIds={[observation.activityId]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
});
