import { useDispatch, useSelector } from 'react-redux';
import {
  ConfirmSheet,
  ExportFirstButton,
  Notice,
  SuccessorPicker,
  UnsentChangesNotice,
} from '../../../components';
import { useOwnerSuccession } from '../../../hooks/useOwnerSuccession';
import { leaveFamily, selectIsPlusActive, selectMembers } from '../../../state';
import { strings } from '../../../translations';

export function LeaveFamilySheet({ family, onClose }) {
  const dispatch = useDispatch();
  const succession = useOwnerSuccession();
  const isOnlyMember = useSelector(selectMembers).length === 1;
  const isPlusActive = useSelector(selectIsPlusActive);

  async function confirmLeaving() {
    await succession.transferToSuccessor();
    await dispatch(leaveFamily());
  }

  return (
    <ConfirmSheet
      title={
        isOnlyMember
          ? strings.family.deleteTitle(family.name)
          : strings.family.leaveTitle(family.name)
      }
      message={
        isOnlyMember
          ? strings.family.deleteMessage
          : strings.family.leaveMessage
      }
      confirmLabel={
        isOnlyMember
          ? strings.family.confirmDelete
          : strings.family.confirmLeave
      }
      onConfirm={confirmLeaving}
      onClose={onClose}
    >
      <SuccessorPicker succession={succession} />
      <UnsentChangesNotice />
      {isPlusActive && (
        <Notice
          tone="info"
          icon="card-outline"
          message={strings.family.billingMessage}
        />
      )}
      {isOnlyMember && <ExportFirstButton onBeforeOpen={onClose} />}
    </ConfirmSheet>
  );
}
