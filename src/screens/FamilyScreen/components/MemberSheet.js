import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Confirmation,
  ListGroup,
  ListRow,
  Notice,
  Sheet,
  showToast,
} from '../../../components';
import {
  removeMember,
  selectIsPlusActive,
  transferOwnership,
} from '../../../state';
import { strings } from '../../../translations';

function TransferConfirmation({ member, onClose }) {
  const dispatch = useDispatch();
  const isPlusActive = useSelector(selectIsPlusActive);

  async function confirmTransfer() {
    await dispatch(transferOwnership(member.userId));
    showToast(strings.family.transferred(member.displayName));
  }

  return (
    <Confirmation
      message={strings.family.transferMessage(member.displayName)}
      confirmLabel={strings.family.makeOwner}
      confirmVariant="primary"
      onConfirm={confirmTransfer}
      onClose={onClose}
    >
      {isPlusActive && (
        <Notice tone="info" message={strings.family.transferPlus} />
      )}
    </Confirmation>
  );
}

function RemovalConfirmation({ member, onClose }) {
  const dispatch = useDispatch();

  async function confirmRemoval() {
    await dispatch(removeMember(member.userId));
    showToast(strings.family.removed(member.displayName));
  }

  return (
    <Confirmation
      message={strings.family.removeMessage(member.displayName)}
      confirmLabel={strings.family.remove}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}

/**
 * The owner's actions on another member. The menu and its confirmations share one
 * `Sheet`, because iOS does not present a modal while it is dismissing another.
 */
export function MemberSheet({ member, onClose }) {
  const [step, setStep] = useState('menu');
  const titles = {
    menu: member.displayName,
    transfer: strings.family.transferTitle(member.displayName),
    removal: strings.family.removeTitle(member.displayName),
  };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <ListGroup>
          <ListRow
            icon="key-outline"
            title={strings.family.makeOwner}
            onPress={() => setStep('transfer')}
          />
          <ListRow
            isDestructive
            icon="person-remove-outline"
            title={strings.family.remove}
            onPress={() => setStep('removal')}
          />
        </ListGroup>
      )}
      {step === 'transfer' && (
        <TransferConfirmation member={member} onClose={onClose} />
      )}
      {step === 'removal' && (
        <RemovalConfirmation member={member} onClose={onClose} />
      )}
    </Sheet>
  );
}
