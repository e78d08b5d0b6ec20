import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, SegmentedControl } from '../../../components';
import { useQueuedWrite } from '../../../hooks/useQueuedWrite';
import { selectReadiness, setReadiness } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

export function ReadinessCard({ child, activity }) {
  const write = useQueuedWrite();
  const readiness = useSelector(state =>
    selectReadiness(state, child?.id, activity.id),
  );
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {child
          ? strings.activities.readinessTitle(child.name)
          : strings.activities.readinessTitleWithoutChild}
      </AppText>
      {activity.readiness.map(sign => (
        <View key={sign} style={styles.sign}>
          <AppText aria-hidden color="textMuted">
            •
          </AppText>
          <AppText color="textMuted" style={styles.signText}>
            {sign}
          </AppText>
        </View>
      ))}
      {child && (
        <SegmentedControl
          label={strings.activities.markReadiness}
          options={strings.activities.readiness}
          value={readiness}
          disabled={child.isReadOnly}
          onChange={value => write(setReadiness(child.id, activity.id, value))}
          style={styles.control}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', gap: spacing.sm },
  signText: { flex: 1 },
  control: { marginTop: spacing.xs },
});
