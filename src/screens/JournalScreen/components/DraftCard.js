import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, Icon } from '../../../components';
import { cleanText, listObservationDrafts } from '../../../domain';
import { selectDrafts } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const selectLatestDraft = state =>
  listObservationDrafts(selectDrafts(state))[0];

/** Leads back to the latest unfinished note. Renders nothing without one. */
export function DraftCard() {
  const navigation = useNavigation();
  const draft = useSelector(selectLatestDraft);
  if (!draft) {
    return null;
  }
  return (
    <Card
      onPress={() =>
        navigation.navigate(
          'ObservationForm',
          draft.isNew ? {} : { observationId: draft.id },
        )
      }
      style={styles.card}
    >
      <Icon name="create-outline" color="accent" />
      <View style={styles.text}>
        <AppText variant="control">{strings.drafts.continue}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {cleanText(draft.note) || strings.journal.draftWithoutText}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
