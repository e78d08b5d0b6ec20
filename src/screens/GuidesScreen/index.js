import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Card,
  LoadErrorState,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SegmentedControl,
  Skeleton,
  Thumbnail,
} from '../../components';
import { getGuideArea } from '../../domain';
import { selectGuides, selectGuidesStatus } from '../../state';
import { spacing } from '../../theme';
import { strings } from '../../translations';

const TOPIC_OPTIONS = Object.entries(strings.guides.topics).map(
  ([value, label]) => ({ value, label }),
);

export function GuidesScreen({ navigation }) {
  const guides = useSelector(selectGuides);
  const guidesStatus = useSelector(selectGuidesStatus);
  const [topic, setTopic] = useState('hard_moments');

  const renderGuide = ({ item: guide }) => (
    <Card
      aria-label={guide.title}
      accessibilityHint={guide.summary}
      onPress={() => navigation.navigate('GuideReader', { guideId: guide.id })}
      style={styles.row}
    >
      <Thumbnail
        scene={guide.illustration}
        area={getGuideArea(guide, guides)}
        size={88}
      />
      <View style={styles.text}>
        <AppText variant="subheading">{guide.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {guide.summary}
        </AppText>
      </View>
    </Card>
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader />}>
      <FlashList
        data={guides.filter(guide => guide.topic === topic)}
        renderItem={renderGuide}
        keyExtractor={guide => guide.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={strings.guides.title} />
            <SegmentedControl
              label={strings.guides.topic}
              options={TOPIC_OPTIONS}
              value={topic}
              onChange={setTopic}
            />
          </View>
        }
        ListEmptyComponent={
          guidesStatus === 'error' ? (
            <LoadErrorState />
          ) : (
            <Skeleton height={108} rowCount={4} />
          )
        }
        ListFooterComponent={
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.disclaimer}
          >
            {strings.guides.disclaimer}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  header: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: 10,
    padding: 10,
  },
  text: { flex: 1, gap: 2 },
  disclaimer: { paddingTop: spacing.sm },
});
