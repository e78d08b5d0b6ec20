import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActivityLinks,
  ActivityUnavailableState,
  AppText,
  AreaLabel,
  Checklist,
  ChildSwitcher,
  Columns,
  HazardWarnings,
  ReadOnlyNotice,
  SafetyNotes,
  SceneScreen,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionHeader,
} from '../../components';
import { isActivityReadable } from '../../domain';
import { selectActivityById, selectSelectedChild } from '../../state';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { ActivityActions } from './components/ActivityActions';
import { ActivityNotes } from './components/ActivityNotes';
import { ObservationTips } from './components/ObservationTips';
import { ReadinessCard } from './components/ReadinessCard';
import { StepList } from './components/StepList';

export function ActivityDetailScreen({ route }) {
  const activity = useSelector(state =>
    selectActivityById(state, route.params.activityId),
  );
  const child = useSelector(selectSelectedChild);

  if (!isActivityReadable(activity)) {
    return (
      <Screen header={<ScreenHeader />}>
        <ActivityUnavailableState activity={activity} />
      </Screen>
    );
  }
  return (
    <SceneScreen
      columnSize="wide"
      scene={activity.illustration}
      area={activity.area}
      headerActions={<ChildSwitcher />}
      footer={
        !child?.isReadOnly && (
          <ActivityActions child={child} activity={activity} />
        )
      }
    >
      <View>
        <AreaLabel area={activity.area} />
        <ScreenTitle
          title={activity.title}
          description={strings.activities.details(activity)}
        />
      </View>
      <ReadOnlyNotice child={child} />
      <HazardWarnings childId={child?.id} activityId={activity.id} />
      <Columns
        first={
          <>
            <ReadinessCard child={child} activity={activity} />
            <SafetyNotes notes={activity.safety} />
            <View style={styles.section}>
              <SectionHeader title={strings.activities.materials} />
              <Checklist items={activity.materials} />
            </View>
            <View style={styles.section}>
              <SectionHeader title={strings.activities.preparation} />
              <AppText>{activity.preparation}</AppText>
            </View>
          </>
        }
        second={
          <>
            <View style={styles.section}>
              <SectionHeader title={strings.activities.steps} />
              <StepList activity={activity} />
            </View>
            <ObservationTips activity={activity} />
          </>
        }
      />
      <ActivityLinks
        title={strings.activities.prerequisites}
        activityIds={activity.prerequisiteIds}
      />
      {child && <ActivityNotes child={child} activityId={activity.id} />}
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
