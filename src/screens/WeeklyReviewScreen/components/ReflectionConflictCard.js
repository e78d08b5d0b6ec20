import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Button, Card, ConfirmSheet } from '../../../components';
import { getReflectionDraftKey } from '../../../domain';
import { clearDraft, discardNotSavedItem } from '../../../state';
import { createStyles, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

function ReflectionVersion({ label, text }) {
  const styles = useStyles();
  return (
    <View style={styles.version}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText selectable color={text ? 'text' : 'textMuted'}>
        {text || strings.reflections.cleared}
      </AppText>
    </View>
  );
}

export function ReflectionConflictCard({ conflict, onCombine }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function discardLocalText() {
    await dispatch(
      clearDraft(getReflectionDraftKey(conflict.childId, conflict.weekStart)),
    );
    await dispatch(discardNotSavedItem(conflict.id));
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {strings.reflections.conflictTitle}
      </AppText>
      <AppText variant="bodySmall" color="textMuted">
        {strings.reflections.conflictMessage}
      </AppText>
      <ReflectionVersion
        label={strings.reflections.remoteText}
        text={conflict.remoteText}
      />
      <ReflectionVersion
        label={strings.reflections.localText}
        text={conflict.localText}
      />
      <Button
        label={strings.reflections.combine}
        onPress={onCombine}
        style={styles.combineButton}
      />
      <Button
        variant="text"
        label={strings.reflections.keepRemote}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={strings.reflections.keepRemoteTitle}
          message={strings.reflections.keepRemoteMessage}
          confirmLabel={strings.common.discard}
          onConfirm={discardLocalText}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: spacing.sm },
  version: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  combineButton: { marginTop: spacing.xs },
}));
