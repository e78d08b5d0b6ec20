import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { clearDraft, saveDraft, selectDraft } from '../state';

/**
 * Stores `createDraft(values)` on every change of a react-hook-form `form`. A null result clears the draft.
 *
 * @returns {'none'|'stored'|'failed'} The draft's status.
 */
export function useFormDraft(form, draftKey, createDraft) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const hasDraft = useSelector(state => selectDraft(state, draftKey) !== null);
  const [isStored, setIsStored] = useState(true);

  const storeDraft = useEffectEvent(async values => {
    // The keyboard can commit an autocorrection while a saved or discarded form is closing.
    if (!navigation.isFocused()) {
      return;
    }
    const draft = createDraft(values);
    setIsStored(
      await dispatch(draft ? saveDraft(draftKey, draft) : clearDraft(draftKey)),
    );
  });

  useEffect(() => form.watch(values => storeDraft(values)).unsubscribe, [form]);

  if (!hasDraft) {
    return 'none';
  }
  return isStored ? 'stored' : 'failed';
}
