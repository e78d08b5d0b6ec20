import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { closeScreen } from '../../navigation/closeScreen';
import { clearDraft } from '../../state';
import { strings } from '../../translations';
import { IconButton } from '../controls/IconButton';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ConfirmSheet } from '../overlays/ConfirmSheet';
import { AppText } from '../primitives/AppText';

/** The header of a form with `useFormDraft`. Close keeps the draft; discarding it asks first. */
export function DraftHeader({ draftKey, draftStatus }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  async function discardDraft() {
    await dispatch(clearDraft(draftKey));
    closeScreen(navigation);
  }

  return (
    <ScreenHeader isModal>
      {draftStatus !== 'none' && (
        <>
          <AppText
            variant="caption"
            color={draftStatus === 'failed' ? 'danger' : 'textMuted'}
            style={styles.status}
          >
            {strings.drafts.statuses[draftStatus]}
          </AppText>
          <IconButton
            icon="trash-outline"
            label={strings.drafts.discard}
            onPress={openConfirmation}
          />
        </>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={strings.drafts.discardTitle}
          message={strings.drafts.discardMessage}
          confirmLabel={strings.common.discard}
          cancelLabel={strings.common.keepEditing}
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
});
