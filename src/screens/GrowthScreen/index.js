import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  ChildSwitcher,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  NoChildState,
  ReadOnlyNotice,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SegmentedControl,
  SyncNotices,
  VirtualList,
} from '../../components';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { selectGrowthRecords, selectSelectedChild } from '../../state';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { GrowthRow } from './components/GrowthRow';
import { GrowthSummary } from './components/GrowthSummary';

export function GrowthScreen({ navigation }) {
  const child = useSelector(selectSelectedChild);
  const records = useSelector(state => selectGrowthRecords(state, child?.id));
  const refreshControl = useRefreshControl();
  const [chosenMeasure, setChosenMeasure] = useState(null);
  const measure =
    chosenMeasure ?? (records[0]?.heightCm === null ? 'weightKg' : 'heightCm');
  const isEditable = Boolean(child) && !child.isReadOnly;
  const openForm = recordId => navigation.navigate('GrowthForm', { recordId });

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <ScreenTitle title={strings.growth.title} />
        {records.length > 0 && (
          <SegmentedControl
            isInline
            label={strings.growth.measure}
            options={strings.growth.measures}
            value={measure}
            onChange={setChosenMeasure}
          />
        )}
      </View>
      <SyncNotices />
      <ReadOnlyNotice child={child} />
      {records.length > 0 && (
        <GrowthSummary records={records} measure={measure} />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader>
          <ChildSwitcher />
        </ScreenHeader>
      }
      floatingButton={
        isEditable && (
          <FloatingButton
            label={strings.growth.add}
            onPress={() => openForm()}
          />
        )
      }
    >
      <VirtualList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({ item, index }) => (
          <GrowthRow
            record={item}
            isFirst={index === 0}
            isLast={index === records.length - 1}
            onPress={isEditable ? () => openForm(item.id) : undefined}
          />
        )}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          child ? (
            <EmptyState
              illustration="emptyGrowth"
              title={strings.growth.emptyTitle}
              message={
                child.isReadOnly
                  ? strings.growth.readOnlyEmptyMessage(child.name)
                  : strings.growth.emptyMessage(child.name)
              }
            />
          ) : (
            <NoChildState />
          )
        }
        ListFooterComponent={
          <AppText
            variant="caption"
            color="textMuted"
            align={records.length > 0 ? undefined : 'center'}
            style={styles.disclaimer}
          >
            {strings.growth.disclaimer}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.screen,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  disclaimer: { paddingTop: spacing.md },
});
