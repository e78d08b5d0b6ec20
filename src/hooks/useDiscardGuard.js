import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ConfirmSheet } from '../components/overlays/ConfirmSheet';
import { strings } from '../translations';

/**
 * Asks before a form with unsaved input is closed. Render `discardSheet`, and call
 * `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  // iOS can freeze when the sheet is presented while a blocked back swipe reverses.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasUnsavedInput });
  }, [navigation, hasUnsavedInput]);

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title={strings.common.discardTitle}
      message={strings.common.discardMessage}
      confirmLabel={strings.common.discard}
      cancelLabel={strings.common.keepEditing}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, allowLeaving };
}
