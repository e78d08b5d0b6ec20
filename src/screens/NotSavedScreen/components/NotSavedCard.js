import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  CopyButton,
  LocalPhoto,
  Notice,
} from '../../../components';
import { useQueuedWrite } from '../../../hooks/useQueuedWrite';
import { navigateToTabScreen } from '../../../navigation/navigateToTabScreen';
import {
  discardNotSavedItem,
  retryNotSavedItem,
  selectActivityById,
  selectChildById,
  setSelectedChildId,
} from '../../../state';
import { radii, spacing } from '../../../theme';
import { getErrorMessage, strings } from '../../../translations';
import { formatDate } from '../../../utils/format';

export function NotSavedCard({ item }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const write = useQueuedWrite();
  const child = useSelector(state => selectChildById(state, item.childId));
  const activity = useSelector(state =>
    selectActivityById(state, item.activityId),
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function openWeeklyReview() {
    dispatch(setSelectedChildId(item.childId));
    navigateToTabScreen(navigation, 'JournalTab', 'WeeklyReview', {
      weekStart: item.weekStart,
    });
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="subheading">
          {strings.notSaved.operations[item.type]}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {[child?.name, activity?.title, formatDate(item.createdAt)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      {item.photoFileName && (
        <LocalPhoto
          fileName={item.photoFileName}
          label={strings.notSaved.photo}
          style={styles.photo}
        />
      )}
      {Boolean(item.text) && (
        <View>
          <AppText selectable>{item.text}</AppText>
          <CopyButton text={item.text} style={styles.copyButton} />
        </View>
      )}
      <Notice message={getErrorMessage(item.errorCode)} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={strings.common.discard}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        {item.errorCode === 'reflection_conflict' ? (
          <Button
            label={strings.reflections.combine}
            onPress={openWeeklyReview}
          />
        ) : (
          <Button
            label={strings.notSaved.retry}
            onPress={() => write(retryNotSavedItem(item.id))}
          />
        )}
      </ButtonRow>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={strings.notSaved.discardTitle}
          message={strings.notSaved.discardMessage}
          confirmLabel={strings.common.discard}
          onConfirm={() => dispatch(discardNotSavedItem(item.id))}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.input },
  copyButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});
