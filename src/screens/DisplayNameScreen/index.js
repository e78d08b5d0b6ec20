import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  FormFrame,
  FormTextField,
  ScreenHeader,
  ScreenTitle,
} from '../../components';
import { LIMITS } from '../../domain';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { closeScreen } from '../../navigation/closeScreen';
import { selectUser, updateProfile } from '../../state';
import { strings } from '../../translations';

export function DisplayNameScreen({ navigation }) {
  const dispatch = useDispatch();
  const { displayName } = useSelector(selectUser);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const update = useAsyncAction(async values => {
    await dispatch(updateProfile(values));
    allowLeaving();
    closeScreen(navigation);
  });
  const submitForm = handleSubmit(update.run);

  return (
    <FormFrame
      header={<ScreenHeader isModal />}
      submission={update}
      onSubmit={submitForm}
    >
      <ScreenTitle
        title={strings.settings.nameTitle}
        description={strings.settings.nameDescription}
      />
      <FormTextField
        control={control}
        name="displayName"
        limits={LIMITS.displayNameLength}
        label={strings.settings.name}
        requiredMessage={strings.settings.nameRequired}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {discardSheet}
    </FormFrame>
  );
}
