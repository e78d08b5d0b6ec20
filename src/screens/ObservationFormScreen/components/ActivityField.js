import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActivityRow,
  Card,
  Chip,
  ChipRow,
  Field,
  IconButton,
} from '../../../components';
import { selectShelfItems } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ActivitySheet } from './ActivitySheet';

/** Shows the linked `activity`. Without one, the child's shelf is one tap away and the catalog two. */
export function ActivityField({ child, activity }) {
  const { field } = useController({ name: 'activityId' });
  const shelfItems = useSelector(state => selectShelfItems(state, child.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function linkActivity(activityId) {
    setIsSheetOpen(false);
    field.onChange(activityId);
  }

  return (
    <Field label={strings.observationForm.activity}>
      {activity ? (
        <Card isFlush style={styles.card}>
          <View style={styles.activity}>
            <ActivityRow
              activity={activity}
              aria-label={strings.observationForm.changeActivity(
                activity.title,
              )}
              trailing={null}
              onPress={openSheet}
            />
          </View>
          <IconButton
            variant="plain"
            icon="close-circle"
            label={strings.observationForm.removeActivity}
            onPress={() => field.onChange(null)}
          />
        </Card>
      ) : (
        <ChipRow wrapsOnTablet>
          <Chip
            role="button"
            icon="search-outline"
            label={strings.observationForm.findActivity}
            onPress={openSheet}
          />
          {shelfItems.map(item => (
            <Chip
              key={item.activityId}
              role="button"
              area={item.activity.area}
              label={item.activity.title}
              onPress={() => linkActivity(item.activityId)}
            />
          ))}
        </ChipRow>
      )}
      {isSheetOpen && (
        <ActivitySheet
          child={child}
          selectedActivityId={field.value}
          onSelect={linkActivity}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  activity: { flex: 1 },
});
