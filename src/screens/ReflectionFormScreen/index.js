import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  DraftHeader,
  FormFrame,
  FormTextField,
  ReadOnlyNotice,
  ScreenTitle,
} from '../../components';
import {
  cleanText,
  getInitialReflectionDraft,
  getReflectionDraftKey,
  LIMITS,
} from '../../domain';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { closeScreen } from '../../navigation/closeScreen';
import {
  clearDraft,
  resolveReflectionConflict,
  saveReflection,
  selectChildById,
  selectDraft,
  selectReflection,
  selectReflectionConflict,
} from '../../state';
import { strings } from '../../translations';
import { formatWeekRange } from '../../utils/format';

function selectInitialState(state, childId, weekStart) {
  const conflict = selectReflectionConflict(state, childId, weekStart);
  const initialDraft = getInitialReflectionDraft({
    reflection: selectReflection(state, childId, weekStart),
    conflict,
    draft: selectDraft(state, getReflectionDraftKey(childId, weekStart)),
  });
  return {
    childName: selectChildById(state, childId).name,
    conflict,
    initialDraft,
  };
}

export function ReflectionFormScreen({ navigation, route }) {
  const { childId, weekStart } = route.params;
  const dispatch = useDispatch();
  const child = useSelector(state => selectChildById(state, childId));
  // Read once: a text that arrives during editing must cause a conflict, not replace the input.
  const { childName, conflict, initialDraft } = useInitialSelection(state =>
    selectInitialState(state, childId, weekStart),
  );
  const { baseText } = initialDraft;

  const form = useForm({ defaultValues: { text: initialDraft.text } });
  const draftKey = getReflectionDraftKey(childId, weekStart);
  const draftStatus = useFormDraft(form, draftKey, ({ text }) =>
    cleanText(text) === baseText ? null : { ...initialDraft, text },
  );

  const saving = useAsyncAction(async ({ text }) => {
    await dispatch(
      conflict
        ? resolveReflectionConflict({ ...conflict, remoteText: baseText }, text)
        : saveReflection({ childId, weekStart, text, baseText }),
    );
    await dispatch(clearDraft(draftKey));
    closeScreen(navigation);
  });

  return (
    <FormFrame
      header={<DraftHeader draftKey={draftKey} draftStatus={draftStatus} />}
      submission={saving}
      onSubmit={form.handleSubmit(saving.run)}
      isSubmitDisabled={child?.isReadOnly}
    >
      <ScreenTitle
        title={
          conflict ? strings.reflections.combine : strings.reflections.title
        }
        description={`${childName} · ${formatWeekRange(weekStart)}`}
      />
      <ReadOnlyNotice child={child} />
      <FormTextField
        multiline
        autoFocus={!conflict}
        control={form.control}
        name="text"
        limits={LIMITS.reflectionLength}
        label={strings.reflections.field}
        placeholder={strings.reflections.prompt(childName)}
        hint={
          conflict
            ? strings.reflections.combinedHint
            : strings.reflections.sharedHint
        }
        style={styles.field}
        inputStyle={styles.input}
      />
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  // Fills the space above the keyboard and scrolls within it, whatever the text's length.
  input: { height: 0, flexGrow: 1 },
});
