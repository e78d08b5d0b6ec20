import { useState } from 'react';
import { strings } from '../translations';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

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
