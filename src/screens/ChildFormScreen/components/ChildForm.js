import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  FormTextField,
  Notice,
  ReadOnlyNotice,
  Screen,
  ScreenHeader,
  ScreenTitle,
} from '../../../components';
import { LIMITS } from '../../../domain';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import {
  createChild,
  generateRecordId,
  selectIsOwner,
  updateChild,
} from '../../../state';
import { strings } from '../../../translations';
import {
  getChangedChildFields,
  getChildFields,
  getFormValues,
} from '../childFormValues';
import { AgeFields } from './AgeFields';
import { SchoolHoursFields } from './SchoolHoursFields';

/** Edits `child`, or creates one when `child` is null. */
export function ChildForm({ child, onDelete }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isOwner = useSelector(selectIsOwner);
  const isReadOnly = Boolean(child?.isReadOnly);
  // One id per form, so a retry after a lost response cannot create a second child.
  const [newChildId] = useState(() => dispatch(generateRecordId()));
  const form = useForm({ defaultValues: getFormValues(child) });
  const { discardSheet, allowLeaving } = useDiscardGuard(
    form.formState.isDirty,
  );

  const saving = useAsyncAction(async values => {
    await dispatch(
      child
        ? updateChild(
            child.id,
            getChangedChildFields(form.formState.defaultValues, values),
          )
        : createChild({ id: newChildId, ...getChildFields(values) }),
    );
    allowLeaving();
    navigation.goBack();
  });

  const footer = (
    <>
      {saving.errorMessage && (
        <Notice
          tone="danger"
          message={saving.errorMessage}
          onPress={
            saving.errorCode === 'plus_required'
              ? () => navigation.navigate('Paywall')
              : undefined
          }
        />
      )}
      <Button
        label={child ? strings.common.save : strings.children.create}
        isLoading={saving.isRunning}
        onPress={form.handleSubmit(saving.run)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={<ScreenHeader isModal />} footer={!isReadOnly && footer}>
        {child ? (
          <ScreenTitle title={strings.children.editTitle} />
        ) : (
          <ScreenTitle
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
        <AgeFields disabled={isReadOnly} />
        <SchoolHoursFields disabled={isReadOnly} />
        {child && isOwner && (
          <Button
            variant="dangerText"
            icon="trash-outline"
            label={strings.children.delete}
            onPress={onDelete}
          />
        )}
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}
