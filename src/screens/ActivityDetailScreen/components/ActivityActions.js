import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, ButtonRow, ShelfItemSheet } from '../../../components';
import { useAddChild } from '../../../hooks/useAddChild';
import { useShelfActions } from '../../../hooks/useShelfActions';
import { selectShelfItem } from '../../../state';
import { strings } from '../../../translations';

export function ActivityActions({ child, activity }) {
  const navigation = useNavigation();
  const addChild = useAddChild();
  const { addActivity } = useShelfActions(child?.id);
  const shelfStatus = useSelector(
    state => selectShelfItem(state, child?.id, activity.id)?.status,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!child) {
    return <Button label={strings.children.add} onPress={addChild} />;
  }
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={strings.activities.logObservation}
          onPress={() =>
            navigation.navigate('ObservationForm', { activityId: activity.id })
          }
        />
        {shelfStatus === 'on_shelf' ? (
          <Button
            variant="secondary"
            icon="checkmark"
            label={strings.activities.onShelfBadge}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Button
            label={
              shelfStatus === 'finished'
                ? strings.shelf.offerAgain
                : strings.shelf.add
            }
            onPress={() => addActivity(activity)}
          />
        )}
      </ButtonRow>
      {isSheetOpen && (
        <ShelfItemSheet
          childId={child.id}
          activity={activity}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
