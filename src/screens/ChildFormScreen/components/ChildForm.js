import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  FormScreen,
  FormTextField,
  ReadOnlyNotice,
  ScreenTitle,
} from '../../../components';
import { LIMITS } from '../../../domain';
import { useRecordId } from '../../../hooks/useRecordId';
import { createChild, selectIsOwner, updateChild } from '../../../state';
import { strings } from '../../../translations';
import { getChangedFields } from '../../../utils/getChangedFields';
import { getChildFields, getFormValues } from '../childFormValues';
import { AgeFields } from './AgeFields';
import { SchoolHoursFields } from './SchoolHoursFields';

/** Edits `child`, or creates one when `child` is null. */
export function ChildForm({ child, onDelete }) {
  const dispatch = useDispatch();
  const isOwner = useSelector(selectIsOwner);
  const newChildId = useRecordId();
  const form = useForm({ defaultValues: getFormValues(child) });
  const isReadOnly = Boolean(child?.isReadOnly);

  function saveChild(values) {
    const fields = getChildFields(values);
    const initialFields = getChildFields(form.formState.defaultValues);
    return dispatch(
      child
        ? updateChild(child.id, getChangedFields(initialFields, fields))
        : createChild({ id: newChildId, ...fields }),
    );
  }

  return (
    <FormScreen
      form={form}
      saveLabel={child ? strings.common.save : strings.children.create}
      onSave={saveChild}
      isReadOnly={isReadOnly}
    >
      {child ? (
        <ScreenTitle title={strings.children.editTitle} />
      ) : (
        <ScreenTitle
          illustration="newChild"
          title={strings.children.newTitle}
          description={strings.children.newDescription}
        />
      )}
      <ReadOnlyNotice child={child} />
      <FormTextField
        name="name"
        limits={LIMITS.childNameLength}
        label={strings.children.name}
        requiredMessage={strings.children.nameRequired}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={isReadOnly}
      />
      <AgeFields savedBirthDate={child?.birthDate} disabled={isReadOnly} />
      <SchoolHoursFields disabled={isReadOnly} />
      {child && isOwner && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={strings.children.delete}
          onPress={onDelete}
        />
      )}
    </FormScreen>
  );
}
