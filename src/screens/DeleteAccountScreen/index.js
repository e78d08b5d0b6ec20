import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ConfirmSheet,
  ExportFirstButton,
  ListGroup,
  ListRow,
  LoadErrorState,
  Notice,
  Screen,
  ScreenHeader,
  ScreenTitle,
  showToast,
  SuccessorPicker,
  UnsentChangesNotice,
} from '../../components';
import { useOwnerSuccession } from '../../hooks/useOwnerSuccession';
import { SpotIllustration } from '../../illustrations';
import {
  deleteAccount,
  selectFamily,
  selectMembers,
  selectUser,
} from '../../state';
import { strings } from '../../translations';

function EffectRow({ illustration, ...rowProps }) {
  return (
    <ListRow
      leading={<SpotIllustration name={illustration} size={64} />}
      {...rowProps}
    />
  );
}

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const { familyId } = useSelector(selectUser);
  const family = useSelector(selectFamily);
  const memberCount = useSelector(selectMembers).length;
  const succession = useOwnerSuccession();
  const [isConfirming, setIsConfirming] = useState(false);

  // Without the member list, the screen cannot say whether the family's records are deleted too.
  if (familyId && !family) {
    return (
      <Screen header={<ScreenHeader />}>
        <LoadErrorState />
      </Screen>
    );
  }

  function getConfirmationMessage() {
    if (succession.successor) {
      return strings.settings.deleteConfirmTransferMessage(
        succession.successor.displayName,
      );
    }
    return memberCount === 1
      ? strings.settings.deleteConfirmFamilyMessage(family.name)
      : strings.settings.deleteConfirmMessage;
  }

  async function confirmDeletion() {
    await succession.transferToSuccessor();
    await dispatch(deleteAccount());
    showToast(strings.settings.deleted);
  }

  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle
        title={strings.settings.deleteTitle}
        description={strings.settings.deleteDescription}
      />
      <ListGroup>
        <EffectRow
          illustration="leftFamily"
          {...strings.settings.accountEffect}
        />
        {memberCount === 1 && (
          <EffectRow
            illustration="deleted"
            {...strings.settings.soleFamilyEffect(family.name)}
          />
        )}
        {memberCount > 1 && (
          <EffectRow
            illustration="emptyJournal"
            {...strings.settings.sharedFamilyEffect}
          />
        )}
      </ListGroup>
      <Notice
        tone="warning"
        icon="card-outline"
        title={strings.family.billingTitle}
        message={strings.family.billingMessage}
      />
      <UnsentChangesNotice />
      <SuccessorPicker succession={succession} />
      {family && <ExportFirstButton />}
      <Button
        variant="danger"
        label={strings.settings.deleteMyAccount}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={strings.settings.deleteConfirmTitle}
          message={getConfirmationMessage()}
          confirmLabel={strings.settings.confirmDelete}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
