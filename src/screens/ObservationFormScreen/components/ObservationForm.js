import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  DraftHeader,
  FormFrame,
  FormTextField,
  ReadOnlyNotice,
  ScreenTitle,
  showToast,
} from '../../../components';
import { getObservationDraftKey, LIMITS } from '../../../domain';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { closeScreen } from '../../../navigation/closeScreen';
import {
  generateRecordId,
  selectActivityById,
  selectChildById,
  selectNow,
  selectSelectedChildId,
} from '../../../state';
import { strings } from '../../../translations';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import {
  getDraftValues,
  getNewValues,
  getSavedValues,
  hasUnsavedInput,
} from '../observationFormValues';
import { saveObservationForm } from '../saveObservationForm';
import { ActivityField } from './ActivityField';
import { ChildField } from './ChildField';
import { DateTimeFields } from './DateTimeFields';
import { PhotoField } from './PhotoField';

/** A text field with an error receives focus. A picker cannot, and may be scrolled out of view. */
function showPickerError({ childId, dateTime }) {
  const error = childId ?? dateTime;
  if (error) {
    showToast(error.message);
  }
}

/**
 * Edits `observation`, or creates one when it is null at mount, continuing `draft` if given.
 * The form stays open if another member deletes the observation, so that the edit reaches "Not saved".
 */
export function ObservationForm({
  observation,
  draft,
  initialActivityId,
  initialDate,
}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const selectedChildId = useSelector(selectSelectedChildId);

  // The draft keeps the id, so neither a second tap nor a restart can create a second note.
  const [id] = useState(
    () => observation?.id ?? draft?.id ?? dispatch(generateRecordId()),
  );
  const [savedValues] = useState(
    () => observation && getSavedValues(observation),
  );
  const isNew = savedValues === null;
  const form = useForm({
    defaultValues: draft
      ? getDraftValues(draft)
      : (savedValues ??
        getNewValues({
          childId: selectedChildId,
          activityId: initialActivityId,
          date: initialDate,
        })),
  });

  const [childId, activityId] = useWatch({
    control: form.control,
    name: ['childId', 'activityId'],
  });
  const child = useSelector(state => selectChildById(state, childId));
  const activity = useSelector(state => selectActivityById(state, activityId));
  const picker = usePhotoPicker(photoFileName =>
    form.setValue('photoFileName', photoFileName),
  );

  const draftKey = getObservationDraftKey(id);
  const draftStatus = useFormDraft(form, draftKey, values =>
    hasUnsavedInput(savedValues, values)
      ? { ...values, id, isNew, updatedAt: now }
      : null,
  );

  const saving = useAsyncAction(async values => {
    await dispatch(saveObservationForm(id, savedValues, values));
    showToast(strings.observationForm.saved(child.name));
    closeScreen(navigation);
  });

  return (
    <FormProvider {...form}>
      <FormFrame
        header={<DraftHeader draftKey={draftKey} draftStatus={draftStatus} />}
        submission={saving}
        onSubmit={form.handleSubmit(saving.run, showPickerError)}
        isSubmitDisabled={picker.isPicking || child?.isReadOnly}
      >
        <ScreenTitle
          title={
            isNew
              ? strings.observationForm.newTitle
              : strings.observationForm.editTitle
          }
        />
        <ChildField />
        <ReadOnlyNotice child={child} />
        <FormTextField
          multiline
          autoFocus={isNew && !child?.isReadOnly}
          name="note"
          limits={LIMITS.noteLength}
          label={strings.observationForm.note}
          placeholder={
            child
              ? strings.observationForm.notePlaceholder(child.name)
              : undefined
          }
          hint={
            activity?.observationPrompt
              ? strings.observationForm.watchFor(activity.observationPrompt)
              : undefined
          }
          requiredMessage={strings.observationForm.noteRequired}
        />
        <PhotoField observation={observation} picker={picker} />
        {child && <ActivityField child={child} activity={activity} />}
        <DateTimeFields savedDateTime={savedValues?.dateTime} />
      </FormFrame>
    </FormProvider>
  );
}
