import { useState } from 'react';
import { strings } from '../../translations';
import { Button } from '../controls/Button';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

/** A form's delete action, with a confirmation that names what goes. */
export function DeleteButton({ label, title, message, onConfirm }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={strings.common.delete}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
