import { useSelector } from 'react-redux';
import {
  ActivityLinks,
  AppText,
  MissingRecordState,
  SceneScreen,
  Screen,
  ScreenHeader,
  ScreenTitle,
} from '../../components';
import { getGuideArea, getReadingMinutes } from '../../domain';
import { selectGuideById, selectGuides } from '../../state';
import { strings } from '../../translations';
import { GuideBody } from './components/GuideBody';

export function GuideReaderScreen({ route }) {
  const guides = useSelector(selectGuides);
  const guide = useSelector(state =>
    selectGuideById(state, route.params.guideId),
  );

  if (!guide) {
    return (
      <Screen header={<ScreenHeader />}>
        <MissingRecordState
          title={strings.guides.missingTitle}
          message={strings.guides.missingMessage}
        />
      </Screen>
    );
  }
  return (
    <SceneScreen scene={guide.illustration} area={getGuideArea(guide, guides)}>
      <ScreenTitle
        title={guide.title}
        description={`${strings.guides.topics[guide.topic]} · ${strings.guides.readingTime(getReadingMinutes(guide))}`}
      />
      <GuideBody markdown={guide.bodyMarkdown} />
      <ActivityLinks
        title={strings.guides.relatedActivities}
        activityIds={guide.relatedActivityIds}
      />
      <AppText variant="caption" color="textMuted">
        {strings.guides.disclaimer}
      </AppText>
    </SceneScreen>
  );
}
