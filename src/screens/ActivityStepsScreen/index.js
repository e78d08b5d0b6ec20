import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActivityUnavailableState,
  AppText,
  Button,
  ButtonRow,
  HazardWarnings,
  ProgressBar,
  SafetyNotes,
  Screen,
  ScreenHeader,
} from '../../components';
import { isActivityReadable } from '../../domain';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Scene } from '../../illustrations';
import { selectActivityById, selectSelectedChild } from '../../state';
import { createStyles, radii, spacing } from '../../theme';
import { strings } from '../../translations';

function getPages({ preparation, steps, observationPrompt }) {
  return [
    { title: strings.activities.beforeYouBegin, text: preparation },
    ...steps.map((text, index) => ({
      title: strings.activities.stepPosition(index + 1, steps.length),
      text,
    })),
    { title: strings.activities.watchFor, text: observationPrompt },
  ];
}

export function ActivityStepsScreen({ navigation, route }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const activity = useSelector(state =>
    selectActivityById(state, route.params.activityId),
  );
  const isTablet = useIsTablet();
  const child = useSelector(selectSelectedChild);
  const [pageIndex, setPageIndex] = useState(0);

  if (!isActivityReadable(activity)) {
    return (
      <Screen header={<ScreenHeader isModal />}>
        <ActivityUnavailableState activity={activity} />
      </Screen>
    );
  }

  const pages = getPages(activity);
  const page = pages[pageIndex];
  const isFirstPage = pageIndex === 0;
  const isLastPage = pageIndex === pages.length - 1;

  const footer = (
    <ButtonRow>
      {!isFirstPage && (
        <Button
          variant="secondary"
          label={strings.activities.previousStep}
          onPress={() => setPageIndex(pageIndex - 1)}
          style={styles.button}
        />
      )}
      <Button
        label={isLastPage ? strings.common.done : strings.activities.nextStep}
        onPress={() =>
          isLastPage ? navigation.goBack() : setPageIndex(pageIndex + 1)
        }
        style={styles.button}
      />
    </ButtonRow>
  );

  return (
    <Screen
      // Remounting starts each page scrolled to the top.
      key={pageIndex}
      footer={footer}
      header={
        <ScreenHeader isModal>
          <AppText variant="control" color="textMuted" numberOfLines={1}>
            {activity.title}
          </AppText>
        </ScreenHeader>
      }
    >
      <ProgressBar
        label={page.title}
        progress={(pageIndex + 1) / pages.length}
      />
      <View style={styles.picture}>
        <Scene
          scene={activity.illustration}
          area={activity.area}
          style={{ height: height * (isTablet ? 0.42 : 0.22) }}
        />
      </View>
      <AppText role="heading" variant="heading" color="accent">
        {page.title}
      </AppText>
      <AppText variant={isFirstPage ? 'bodyLarge' : 'instruction'}>
        {page.text}
      </AppText>
      {isFirstPage && (
        <HazardWarnings childId={child?.id} activityId={activity.id} />
      )}
      {isFirstPage && <SafetyNotes notes={activity.safety} />}
      {isLastPage && child && !child.isReadOnly && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={strings.activities.logObservation}
          onPress={() =>
            navigation.replace('ObservationForm', { activityId: activity.id })
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  picture: {
    borderRadius: radii.card,
    overflow: 'hidden',
    marginBottom: spacing.xs,
  },
  button: { minHeight: 60 },
}));
