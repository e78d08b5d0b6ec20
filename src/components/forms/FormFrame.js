import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import {
  FormViewportContext,
  useFormViewport,
} from '../../hooks/useFormViewport';
import { strings } from '../../translations';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { Notice } from '../status/Notice';

const PAYWALL_ERROR_CODES = ['plus_required', 'child_read_only'];

/**
 * A `Screen` that keeps the focused field and the submit button above the keyboard.
 *
 * @param props.submission The result of `useAsyncAction` for the work that `onSubmit` starts.
 */
export function FormFrame({
  header,
  submitLabel = strings.common.save,
  submission,
  onSubmit,
  isSubmitDisabled = false,
  isReadOnly = false,
  children,
}) {
  const navigation = useNavigation();
  const { viewport, scrollProps } = useFormViewport();

  function submitForm() {
    // The keyboard could hide an error. An invalid text field takes the focus back.
    Keyboard.dismiss();
    return onSubmit();
  }

  const footer = (
    <>
      {submission.errorMessage && (
        <Notice
          tone="danger"
          message={submission.errorMessage}
          onPress={
            PAYWALL_ERROR_CODES.includes(submission.errorCode)
              ? () => navigation.navigate('Paywall')
              : undefined
          }
        />
      )}
      <Button
        label={submitLabel}
        disabled={isSubmitDisabled}
        isLoading={submission.isRunning}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      columnSize="narrow"
      header={header}
      footer={!isReadOnly && footer}
      {...scrollProps}
    >
      <FormViewportContext value={viewport}>{children}</FormViewportContext>
    </Screen>
  );
}
