import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  FormFrame,
  FormTextField,
  ScreenHeader,
  ScreenTitle,
} from '../../components';
import { LIMITS } from '../../domain';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createFamily } from '../../state';
import { strings } from '../../translations';

export function CreateFamilyScreen() {
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
  const creation = useAsyncAction(({ name }) => dispatch(createFamily(name)));
  const submitForm = handleSubmit(creation.run);
  return (
    <FormFrame
      header={<ScreenHeader />}
      submitLabel={strings.onboarding.continue}
      submission={creation}
      onSubmit={submitForm}
    >
      <ScreenTitle
        illustration="createFamily"
        title={strings.onboarding.createTitle}
        description={strings.onboarding.createDescription}
      />
      <FormTextField
        control={control}
        name="name"
        limits={LIMITS.familyNameLength}
        label={strings.onboarding.familyName}
        placeholder={strings.onboarding.familyNamePlaceholder}
        requiredMessage={strings.onboarding.familyNameRequired}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormFrame>
  );
}
