import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { selectIsOwner, selectMembers, selectUserId } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatDate } from '../../../utils/format';
import { MemberSheet } from './MemberSheet';

export function MemberList({ family, onInvite }) {
  const members = useSelector(selectMembers);
  const isTablet = useIsTablet();
  const userId = useSelector(selectUserId);
  const isOwner = useSelector(selectIsOwner);
  // The sheet holds its own copy, because it outlives the record it removes.
  const [managedMember, setManagedMember] = useState(null);

  function renderMember(member) {
    const isSelf = member.userId === userId;
    return (
      <ListRow
        key={member.userId}
        leading={<Avatar name={member.displayName} size={44} />}
        title={
          isSelf
            ? strings.family.ownName(member.displayName)
            : member.displayName
        }
        description={
          member.userId === family.ownerId
            ? strings.family.owner
            : strings.family.joined(formatDate(member.joinedAt))
        }
        trailing={
          isOwner &&
          !isSelf && (
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={strings.family.manageMember(member.displayName)}
              onPress={() => setManagedMember(member)}
              style={styles.menuButton}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={strings.family.members}
        // A tablet shows the invite code beside this list.
        actionLabel={!isTablet && strings.family.invite}
        onAction={onInvite}
      />
      <ListGroup>{members.map(renderMember)}</ListGroup>
      {managedMember && (
        <MemberSheet
          member={managedMember}
          onClose={() => setManagedMember(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginHorizontal: -spacing.sm },
});
