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
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { useQueuedWrite } from '../../../hooks/useQueuedWrite';
import { useShelfActions } from '../../../hooks/useShelfActions';
import { Scene } from '../../../illustrations';
import { selectReadiness, setReadiness } from '../../../state';
import { minTouchTarget, spacing } from '../../../theme';
import { strings } from '../../../translations';

export function SuggestionCard({ child, activity, reason, width }) {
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
      // A mark cannot be cleared, and "unsure" is the closest to having none.
      createUndoThunk: () =>
        setReadiness(child.id, activity.id, readiness ?? 'unsure'),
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
          style={styles.picture}
        />
        <View style={styles.text}>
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
            variant="tinted"
            icon="add"
            label={strings.today.addSuggestion(activity.title)}
            onPress={() => addActivity(activity)}
            style={styles.addButton}
          />
          <Touchable
            aria-label={strings.today.markNotYet(activity.title)}
            onPress={markNotYet}
            style={styles.notYetButton}
          >
            <Badge label={strings.today.notYet} />
          </Touchable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { width: '100%', height: 148 },
  text: {
    gap: 1,
    padding: 14,
    paddingTop: spacing.md,
    paddingRight: minTouchTarget.adult + spacing.screen,
  },
  addButton: { position: 'absolute', right: 14, bottom: spacing.screen },
  notYetButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: minTouchTarget.adult,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
});
