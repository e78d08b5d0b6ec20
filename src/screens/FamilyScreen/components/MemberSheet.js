import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ConfirmSheet,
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

function TransferSheet({ member, onClose }) {
  const dispatch = useDispatch();
  const isPlusActive = useSelector(selectIsPlusActive);

  async function confirmTransfer() {
    await dispatch(transferOwnership(member.userId));
    showToast(strings.family.transferred(member.displayName));
  }

  return (
    <ConfirmSheet
      title={strings.family.transferTitle(member.displayName)}
      message={strings.family.transferMessage(member.displayName)}
      confirmLabel={strings.family.makeOwner}
      confirmVariant="primary"
      onConfirm={confirmTransfer}
      onClose={onClose}
    >
      {isPlusActive && (
        <Notice tone="info" message={strings.family.transferPlus} />
      )}
    </ConfirmSheet>
  );
}

function RemovalSheet({ member, onClose }) {
  const dispatch = useDispatch();

  async function confirmRemoval() {
    await dispatch(removeMember(member.userId));
    showToast(strings.family.removed(member.displayName));
  }

  return (
    <ConfirmSheet
      title={strings.family.removeTitle(member.displayName)}
      message={strings.family.removeMessage(member.displayName)}
      confirmLabel={strings.family.remove}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}

/** The owner's actions on another member. Choosing one replaces the menu with its confirmation. */
export function MemberSheet({ member, onClose }) {
  const [action, setAction] = useState(null);
  if (action === 'transfer') {
    return <TransferSheet member={member} onClose={onClose} />;
  }
  if (action === 'remove') {
    return <RemovalSheet member={member} onClose={onClose} />;
  }
  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="key-outline"
          title={strings.family.makeOwner}
          onPress={() => setAction('transfer')}
        />
        <ListRow
          isDestructive
          icon="person-remove-outline"
          title={strings.family.remove}
          onPress={() => setAction('remove')}
        />
      </ListGroup>
    </Sheet>
  );
}
