import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  FormFrame,
  Notice,
  ScreenHeader,
  ScreenTitle,
  TextField,
} from '../../components';
import { INVITE_CODE_LENGTH, isInviteCodeComplete } from '../../domain';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { joinFamily } from '../../state';
import { fontFamilies, maxCompactFontScale } from '../../theme';
import { strings } from '../../translations';

const validateCode = code =>
  isInviteCodeComplete(code) ||
  strings.onboarding.inviteCodeIncomplete(INVITE_CODE_LENGTH);

export function JoinFamilyScreen() {
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: { validate: validateCode },
  });
  const joining = useAsyncAction(({ code }) => dispatch(joinFamily(code)));
  const submitForm = handleSubmit(joining.run);
  return (
    <FormFrame
      header={<ScreenHeader />}
      submitLabel={strings.onboarding.join}
      // The error is shown under the field.
      submission={{ isRunning: joining.isRunning }}
      onSubmit={submitForm}
    >
      <ScreenTitle
        illustration="joinFamily"
        title={strings.onboarding.joinTitle}
        description={strings.onboarding.joinDescription}
      />
      <TextField
        ref={field.ref}
        label={strings.onboarding.inviteCode}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message ?? joining.errorMessage}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxFontSizeMultiplier={maxCompactFontScale}
        onSubmitEditing={submitForm}
        inputStyle={styles.code}
      />
      <Notice icon="time-outline" message={strings.onboarding.inviteCodeHint} />
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.semibold,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
