import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  VirtualList,
} from '../../components';
import { getGuideArea } from '../../domain';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsTablet } from '../../hooks/useIsTablet';
import { selectGuides, selectGuidesStatus } from '../../state';
import { spacing } from '../../theme';
import { strings } from '../../translations';

const CARD_MARGIN = 5;
const MAX_GRID_FONT_SCALE = 1.5;

export function GuidesScreen({ navigation }) {
  const { fontScale } = useWindowDimensions();
  const guides = useSelector(selectGuides);
  const guidesStatus = useSelector(selectGuidesStatus);
  const isTablet = useIsTablet();
  const isLargeText = useIsLargeText();
  const [topic, setTopic] = useState('hard_moments');
  const columnCount = isTablet && fontScale < MAX_GRID_FONT_SCALE ? 2 : 1;

  const renderGuide = ({ item: guide }) => (
    <Card
      aria-label={guide.title}
      accessibilityHint={guide.summary}
      onPress={() => navigation.navigate('GuideReader', { guideId: guide.id })}
      style={styles.row}
    >
      {!isLargeText && (
        <Thumbnail
          scene={guide.illustration}
          area={getGuideArea(guide, guides)}
          size={isTablet ? 120 : 88}
        />
      )}
      <View style={styles.text}>
        <AppText variant="subheading">{guide.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {guide.summary}
        </AppText>
      </View>
    </Card>
  );

  return (
    <Screen columnSize="wide" isScrollable={false} header={<ScreenHeader />}>
      <VirtualList
        data={guides.filter(guide => guide.topic === topic)}
        renderItem={renderGuide}
        numColumns={columnCount}
        keyExtractor={guide => guide.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={strings.guides.title} />
            <SegmentedControl
              label={strings.guides.topic}
              options={strings.guides.topics}
              value={topic}
              onChange={setTopic}
            />
          </View>
        }
        ListEmptyComponent={
          guidesStatus === 'error' ? (
            <LoadErrorState />
          ) : (
            <View style={styles.skeleton}>
              <Skeleton
                height={isTablet ? 140 : 108}
                rowCount={4}
                columnCount={columnCount}
              />
            </View>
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
  list: {
    paddingHorizontal: spacing.screen - CARD_MARGIN,
    paddingBottom: spacing.screen,
  },
  header: {
    gap: spacing.lg,
    paddingHorizontal: CARD_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: CARD_MARGIN,
    marginBottom: 2 * CARD_MARGIN,
    padding: 10,
  },
  text: { flex: 1, gap: 2 },
  skeleton: { paddingHorizontal: CARD_MARGIN },
  disclaimer: { paddingHorizontal: CARD_MARGIN, paddingTop: spacing.sm },
});
