import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { closeScreen } from '../../navigation/closeScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { DeleteButton } from './DeleteButton';
import { FormFrame } from './FormFrame';

/**
 * A react-hook-form `form` on a screen of its own. It closes once `onSave(values)` resolves,
 * keeps the input when it rejects, and asks before discarding.
 *
 * @param props.deletion The props of a `DeleteButton` to show at the end.
 */
export function FormScreen({
  form,
  saveLabel,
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
    closeScreen(navigation);
  }

  const saving = useAsyncAction(values => closeAfter(onSave(values)));

  return (
    <FormProvider {...form}>
      <FormFrame
        header={<ScreenHeader isModal />}
        submitLabel={saveLabel}
        submission={saving}
        onSubmit={form.handleSubmit(saving.run)}
        isReadOnly={isReadOnly}
      >
        {children}
        {deletion && (
          <DeleteButton
            {...deletion}
            onConfirm={() => closeAfter(deletion.onConfirm())}
          />
        )}
      </FormFrame>
      {discardSheet}
    </FormProvider>
  );
}
