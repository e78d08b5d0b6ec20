import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  NoChildState,
  ReadOnlyNotice,
  Screen,
  SyncNotices,
} from '../../components';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { selectSelectedChild } from '../../state';
import { spacing } from '../../theme';
import { EnvironmentOffer } from './components/EnvironmentOffer';
import { Greeting } from './components/Greeting';
import { ShelfPreview } from './components/ShelfPreview';
import { Shortcuts } from './components/Shortcuts';
import { Suggestions } from './components/Suggestions';
import { TodayHeader } from './components/TodayHeader';
import { UpcomingSchool } from './components/UpcomingSchool';

export function TodayScreen() {
  const child = useSelector(selectSelectedChild);
  const isTablet = useIsTablet();
  const refreshControl = useRefreshControl();
  return (
    <Screen
      columnSize="wide"
      header={<TodayHeader />}
      contentStyle={isTablet && styles.tabletContent}
      refreshControl={refreshControl}
    >
      <View style={styles.greeting}>
        <Greeting />
        {child && <UpcomingSchool child={child} />}
      </View>
      <SyncNotices />
      {child ? (
        <>
          <ReadOnlyNotice child={child} />
          <EnvironmentOffer child={child} />
          <Suggestions key={child.id} child={child} />
          <ShelfPreview child={child} />
          <Shortcuts />
        </>
      ) : (
        <NoChildState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabletContent: { gap: spacing.xl },
  greeting: { gap: spacing.xs },
});
