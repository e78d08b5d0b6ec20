import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Card,
  EmptyState,
  LoadErrorState,
  Skeleton,
} from '../../../components';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { selectCatalogStatus, selectSuggestions } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { SuggestionCard } from './SuggestionCard';

const PHONE_CARD_WIDTH = 296;
// Leaves the edge of the next card in view.
const HORIZONTAL_MARGIN = 64;

const TABLET_CARD_COUNT = 3;

/** At the default text size, a tablet shows every card at once. */
function useCardWidth() {
  const { width, fontScale } = useWindowDimensions();
  const { contentWidth } = useContentWidth('wide');
  const defaultWidth = useIsTablet()
    ? (contentWidth - 2 * spacing.screen + spacing.md) / TABLET_CARD_COUNT -
      spacing.md
    : PHONE_CARD_WIDTH;
  return Math.min(
    defaultWidth * Math.max(1, fontScale),
    width - HORIZONTAL_MARGIN,
  );
}

export function Suggestions({ child }) {
  const navigation = useNavigation();
  const catalogStatus = useSelector(selectCatalogStatus);
  const suggestions = useSelector(state => selectSuggestions(state, child.id));
  const cardWidth = useCardWidth();
  const isTablet = useIsTablet();

  if (catalogStatus === 'loading') {
    return (
      <Skeleton height={244} columnCount={isTablet ? TABLET_CARD_COUNT : 1} />
    );
  }
  if (catalogStatus === 'error') {
    return <LoadErrorState />;
  }
  if (suggestions.length === 0) {
    return (
      <Card>
        <EmptyState
          illustration="noSuggestions"
          title={strings.today.noSuggestionsTitle}
          message={strings.today.noSuggestionsMessage(child.name)}
          actionLabel={strings.shelf.browse}
          onAction={() => navigation.navigate('Activities')}
        />
      </Card>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={strings.today.suggestions}
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {suggestions.map(({ activity, reason }) => (
        <SuggestionCard
          key={activity.id}
          child={child}
          activity={activity}
          reason={reason}
          width={cardWidth}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The overhang keeps the cards' shadows inside the scroll view's clip.
  carousel: {
    flexGrow: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -spacing.md,
  },
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
