import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Avatar,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components';
import { selectIsOwner, selectMembers, selectUserId } from '../../../state';
import { strings } from '../../../translations';
import { formatDate } from '../../../utils/format';
import { MemberSheet } from './MemberSheet';

export function MemberList({ family, onInvite }) {
  const members = useSelector(selectMembers);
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
        actionLabel={strings.family.invite}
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
