import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  CopyButton,
  Notice,
  SectionHeader,
} from '../../../components';
import { formatLocalTime, MAX_MEMBER_COUNT } from '../../../domain';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import {
  regenerateInviteCode,
  selectIsOwner,
  selectMembers,
  selectNow,
  selectOwner,
} from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatTime } from '../../../utils/format';
import { InviteCode } from './InviteCode';

function ValidInvite({ family }) {
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const isOwner = useSelector(selectIsOwner);
  const [isConfirming, setIsConfirming] = useState(false);
  const expiry = dayjs(family.inviteCodeExpiresAt);
  const validUntil = strings.family.validUntil(
    expiry.format(strings.family.validUntilFormat),
    formatTime(formatLocalTime(expiry)),
  );

  return (
    <Card>
      <AppText color="textMuted">{strings.family.inviteDescription}</AppText>
      <InviteCode code={family.inviteCode} />
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.expiry}
      >
        {validUntil}
      </AppText>
      <Button
        icon="share-outline"
        label={strings.family.shareCode}
        onPress={() =>
          sharing.shareText(
            strings.family.invitation(
              family.name,
              family.inviteCode,
              validUntil,
            ),
          )
        }
      />
      <ButtonRow>
        <CopyButton text={family.inviteCode} label={strings.family.copyCode} />
        {isOwner && (
          <Button
            variant="text"
            icon="refresh"
            label={strings.family.newCode}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title={strings.family.regenerateTitle}
          message={strings.family.regenerateMessage}
          confirmLabel={strings.family.regenerate}
          confirmVariant="primary"
          onConfirm={() => dispatch(regenerateInviteCode())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function ExpiredInvite() {
  const dispatch = useDispatch();
  const isOwner = useSelector(selectIsOwner);
  const owner = useSelector(selectOwner);
  const regeneration = useAsyncAction(() => dispatch(regenerateInviteCode()));
  if (!isOwner) {
    return (
      <Notice
        icon="time-outline"
        message={strings.family.expiredForMember(owner?.displayName)}
      />
    );
  }
  return (
    <Card>
      <AppText color="textMuted">{strings.family.expiredForOwner}</AppText>
      {regeneration.errorMessage && (
        <Notice tone="danger" message={regeneration.errorMessage} />
      )}
      <Button
        icon="refresh"
        label={strings.family.regenerate}
        isLoading={regeneration.isRunning}
        onPress={regeneration.run}
      />
    </Card>
  );
}

export function InviteSection({ family }) {
  const isFull = useSelector(selectMembers).length >= MAX_MEMBER_COUNT;
  const isExpired = useSelector(
    state => Date.parse(family.inviteCodeExpiresAt) <= selectNow(state),
  );
  if (isFull) {
    return (
      <Notice
        icon="people-outline"
        message={strings.family.full(MAX_MEMBER_COUNT)}
      />
    );
  }
  return (
    <>
      <SectionHeader title={strings.family.inviteTitle} />
      {isExpired ? <ExpiredInvite /> : <ValidInvite family={family} />}
    </>
  );
}

const styles = StyleSheet.create({
  expiry: { marginBottom: spacing.sm },
});
