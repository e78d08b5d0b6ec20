import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ConfirmSheet,
  ListGroup,
  ListRow,
  SectionHeader,
  UnsentChangesNotice,
} from '../../../components';
import {
  selectHasUnsentChanges,
  signOut,
  signOutEverywhere,
} from '../../../state';
import { strings } from '../../../translations';

const SIGN_OUT_THUNKS = { thisPhone: signOut, allPhones: signOutEverywhere };

function SignOutSheet({ scope, onClose }) {
  const dispatch = useDispatch();
  const hasUnsentChanges = useSelector(selectHasUnsentChanges);
  const { title, message, confirmLabel } = strings.settings.signOut[scope];
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      confirmVariant={hasUnsentChanges ? 'danger' : 'primary'}
      onConfirm={() => dispatch(SIGN_OUT_THUNKS[scope]())}
      onClose={onClose}
    >
      <UnsentChangesNotice />
    </ConfirmSheet>
  );
}

export function AccountSection() {
  const navigation = useNavigation();
  const [signOutScope, setSignOutScope] = useState(null);
  const { thisPhone, allPhones } = strings.settings.signOut;
  return (
    <>
      <SectionHeader title={strings.settings.account} />
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={thisPhone.label}
          trailing={null}
          onPress={() => setSignOutScope('thisPhone')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={allPhones.label}
          trailing={null}
          onPress={() => setSignOutScope('allPhones')}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={strings.onboarding.deleteAccount}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {signOutScope && (
        <SignOutSheet
          scope={signOutScope}
          onClose={() => setSignOutScope(null)}
        />
      )}
    </>
  );
}
