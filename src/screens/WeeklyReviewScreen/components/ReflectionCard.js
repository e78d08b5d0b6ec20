import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Button, Card } from '../../../components';
import { getReflectionDraftKey } from '../../../domain';
import { selectDraft, selectReflection } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

function getCardContent(reflection, draft) {
  if (draft) {
    return {
      text: draft.text,
      status: strings.reflections.draft,
      actionLabel: strings.drafts.continue,
    };
  }
  if (reflection?.text) {
    const status = reflection.isPending
      ? strings.sync.waiting
      : strings.reflections.saved;
    return {
      text: reflection.text,
      status,
      actionLabel: strings.reflections.edit,
    };
  }
  return { actionLabel: strings.reflections.write };
}

export function ReflectionCard({ child, weekStart, onEdit }) {
  const reflection = useSelector(state =>
    selectReflection(state, child.id, weekStart),
  );
  const draft = useSelector(state =>
    selectDraft(state, getReflectionDraftKey(child.id, weekStart)),
  );
  const { text, status, actionLabel } = getCardContent(reflection, draft);
  if (child.isReadOnly && !text) {
    return null;
  }
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading">
          {strings.reflections.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {status}
        </AppText>
      </View>
      {text ? (
        <AppText selectable>{text}</AppText>
      ) : (
        <AppText color="textMuted">
          {strings.reflections.prompt(child.name)}
        </AppText>
      )}
      {!child.isReadOnly && (
        <Button
          variant="text"
          icon="create-outline"
          label={actionLabel}
          onPress={onEdit}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  action: { alignSelf: 'flex-start', margin: -spacing.sm },
});
