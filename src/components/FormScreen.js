import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { strings } from '../translations';
import { Button } from './Button';
import { DeleteButton } from './DeleteButton';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const PAYWALL_ERROR_CODES = ['plus_required', 'child_read_only'];

/**
 * A react-hook-form `form` on a screen of its own. It closes once `onSave(values)` resolves,
 * keeps the input when it rejects, and asks before discarding.
 *
 * @param props.deletion The props of a `DeleteButton` to show at the end.
 */
export function FormScreen({
  form,
  saveLabel = strings.common.save,
  onSave,
  deletion,
  isReadOnly = false,
  children,
}) {
  const navigation = useNavigation();
  const { discardSheet, allowLeaving } = useDiscardGuard(
    form.formState.isDirty,
  );

  async function closeAfter(change) {
    await change;
    allowLeaving();
    navigation.goBack();
  }

  const saving = useAsyncAction(values => closeAfter(onSave(values)));
  const footer = (
    <>
      {saving.errorMessage && (
        <Notice
          tone="danger"
          message={saving.errorMessage}
          onPress={
            PAYWALL_ERROR_CODES.includes(saving.errorCode)
              ? () => navigation.navigate('Paywall')
              : undefined
          }
        />
      )}
      <Button
        label={saveLabel}
        isLoading={saving.isRunning}
        onPress={form.handleSubmit(saving.run)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={<ScreenHeader isModal />} footer={!isReadOnly && footer}>
        {children}
        {deletion && (
          <DeleteButton
            {...deletion}
            onConfirm={() => closeAfter(deletion.onConfirm())}
          />
        )}
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}
