import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ConfirmSheet,
  ExportFirstButton,
  showToast,
} from '../../../components';
import { closeScreen } from '../../../navigation/closeScreen';
import { deleteChild, selectChildRecordCounts } from '../../../state';
import { strings } from '../../../translations';

export function DeleteChildSheet({ child, onClose }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const recordCounts = useSelector(state =>
    selectChildRecordCounts(state, child.id),
  );

  async function deleteProfile() {
    await dispatch(deleteChild(child.id));
    closeScreen(navigation);
    showToast(strings.children.deleted(child.name));
  }

  return (
    <ConfirmSheet
      title={strings.children.deleteTitle(child.name)}
      message={strings.children.deleteMessage(recordCounts)}
      confirmLabel={strings.children.confirmDelete}
      onConfirm={deleteProfile}
      onClose={onClose}
    >
      <ExportFirstButton onBeforeOpen={onClose} />
    </ConfirmSheet>
  );
}
