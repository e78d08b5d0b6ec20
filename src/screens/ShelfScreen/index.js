import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import {
  ChildSwitcher,
  LoadErrorState,
  NoChildState,
  ReadOnlyNotice,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SegmentedControl,
  Skeleton,
  SyncNotices,
} from '../../components';
import { selectCatalogStatus, selectSelectedChild } from '../../state';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { CurrentItems } from './components/CurrentItems';
import { FinishedItems } from './components/FinishedItems';
import { MaterialList } from './components/MaterialList';

const SECTIONS = {
  current: CurrentItems,
  finished: FinishedItems,
  materials: MaterialList,
};

function ShelfContent({ scrollViewRef }) {
  const child = useSelector(selectSelectedChild);
  const catalogStatus = useSelector(selectCatalogStatus);
  const [sectionName, setSectionName] = useState('current');
  const Section = SECTIONS[sectionName];

  if (!child) {
    return <NoChildState />;
  }
  if (catalogStatus !== 'ready') {
    return catalogStatus === 'error' ? (
      <LoadErrorState />
    ) : (
      <Skeleton height={92} rowCount={4} />
    );
  }
  return (
    <>
      <ReadOnlyNotice child={child} />
      <SegmentedControl
        label={strings.shelf.title}
        options={strings.shelf.sections}
        value={sectionName}
        onChange={setSectionName}
      />
      <Section key={child.id} child={child} scrollViewRef={scrollViewRef} />
    </>
  );
}

export function ShelfScreen() {
  // Dragging a row near an edge scrolls this view from the UI thread.
  const scrollViewRef = useAnimatedRef();
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader>
          <ChildSwitcher />
        </ScreenHeader>
      }
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
      >
        <ScreenTitle title={strings.shelf.title} />
        <SyncNotices />
        <ShelfContent scrollViewRef={scrollViewRef} />
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.screen,
    paddingTop: spacing.xs,
  },
});
