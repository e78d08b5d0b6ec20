import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  AreaLabel,
  Badge,
  Card,
  IconButton,
  Touchable,
} from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { useQueuedWrite } from '../../../hooks/useQueuedWrite';
import { useShelfActions } from '../../../hooks/useShelfActions';
import { Scene } from '../../../illustrations';
import { clearReadiness, selectReadiness, setReadiness } from '../../../state';
import { minTouchTarget, spacing } from '../../../theme';
import { strings } from '../../../translations';

const PICTURE_HEIGHTS = { phone: 134, tablet: 220 };

export const SuggestionCard = memo(function SuggestionCard({
  child,
  activity,
  reason,
  width,
}) {
  const isLargeText = useIsLargeText();
  const pictureHeight = useIsTablet()
    ? PICTURE_HEIGHTS.tablet
    : PICTURE_HEIGHTS.phone;
  const write = useQueuedWrite();
  const openActivity = useOpenActivity();
  const { addActivity } = useShelfActions(child.id);
  const readiness = useSelector(state =>
    selectReadiness(state, child.id, activity.id),
  );
  const reasonText = strings.today.reasons[reason](
    child.name,
    strings.activities.areas[activity.area],
  );

  function markNotYet() {
    write(setReadiness(child.id, activity.id, 'not_yet'), {
      message: strings.today.markedNotYet(activity.title),
      createUndoThunk: () =>
        readiness
          ? setReadiness(child.id, activity.id, readiness)
          : clearReadiness(child.id, activity.id),
    });
  }

  return (
    <View style={{ width }}>
      <Card
        isFlush
        aria-label={`${activity.title}, ${reasonText}`}
        onPress={() => openActivity(activity)}
        style={styles.card}
      >
        <Scene
          scene={activity.illustration}
          area={activity.area}
          style={{ height: pictureHeight }}
        />
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <AreaLabel area={activity.area} />
          <AppText variant="subheading">{activity.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {reasonText}
          </AppText>
        </View>
      </Card>
      {!child.isReadOnly && (
        <>
          <IconButton
            variant="filled"
            icon="add"
            label={strings.today.addSuggestion(activity.title)}
            onPress={() => addActivity(activity)}
            style={[
              styles.addButton,
              { top: pictureHeight - minTouchTarget.adult / 2 },
            ]}
          />
          <Touchable
            aria-label={strings.today.markNotYet(activity.title)}
            onPress={markNotYet}
            style={styles.notYetButton}
          >
            <Badge icon="close" label={strings.today.notYet} />
          </Touchable>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  text: { gap: 1, padding: 14, paddingTop: spacing.md },
  // A full-width first line starts below the add button.
  largeText: { paddingTop: spacing.xl },
  addButton: { position: 'absolute', right: 14 },
  notYetButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: minTouchTarget.adult,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
});
