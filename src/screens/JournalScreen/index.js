import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ChildSwitcher,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  IconButton,
  ObservationList,
  ReadOnlyNotice,
  Screen,
  ScreenHeader,
  SyncNotices,
} from '../../components';
import { selectSelectedChild } from '../../state';
import { strings } from '../../translations';
import { DraftCard } from './components/DraftCard';
import { JournalEmptyState } from './components/JournalEmptyState';
import { JournalFilters } from './components/JournalFilters';
import { WeekCard } from './components/WeekCard';
import { useJournalSearch } from './hooks/useJournalSearch';

export function JournalScreen({ navigation }) {
  const child = useSelector(selectSelectedChild);
  const search = useJournalSearch(child?.id);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [child?.id, isSearchOpen]);

  function toggleSearch() {
    search.clearFilters();
    setIsSearchOpen(!isSearchOpen);
  }

  const header = (
    <ScreenHeader title={strings.journal.title} style={styles.header}>
      {child && (
        <IconButton
          icon={isSearchOpen ? 'close' : 'search-outline'}
          label={
            isSearchOpen
              ? strings.journal.closeSearch
              : strings.journal.openSearch
          }
          onPress={toggleSearch}
        />
      )}
      <ChildSwitcher isCompact />
    </ScreenHeader>
  );

  const listHeader = child && (
    <>
      {isSearchOpen && (
        <JournalFilters
          filters={search.filters}
          onChange={search.updateFilters}
        />
      )}
      <SyncNotices />
      {!isSearchOpen && (
        <>
          <ReadOnlyNotice child={child} />
          <WeekCard childId={child.id} />
          <DraftCard />
        </>
      )}
    </>
  );

  const writeButton = child && !child.isReadOnly && !isSearchOpen && (
    <FloatingButton
      icon="create-outline"
      label={strings.journal.writeNote}
      onPress={() => navigation.navigate('ObservationForm')}
    />
  );

  return (
    <Screen isScrollable={false} header={header} floatingButton={writeButton}>
      <ObservationList
        ref={listRef}
        observations={search.observations}
        header={listHeader}
        emptyState={<JournalEmptyState child={child} search={search} />}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        onEndReached={search.loadNextPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A long name is truncated instead.
  header: { flexWrap: 'nowrap' },
});
