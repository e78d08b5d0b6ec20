import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectIsOwner,
  selectMembers,
  selectUserId,
  transferOwnership,
} from '../state';

/**
 * An owner with other members must transfer ownership before leaving the family.
 * `successor` is the member who would receive it, or undefined when no transfer is required.
 */
export function useOwnerSuccession() {
  const dispatch = useDispatch();
  const isOwner = useSelector(selectIsOwner);
  const members = useSelector(selectMembers);
  const userId = useSelector(selectUserId);
  const [successorId, setSuccessorId] = useState(null);

  const candidates = isOwner
    ? members.filter(member => member.userId !== userId)
    : [];
  const successor =
    candidates.find(member => member.userId === successorId) ?? candidates[0];

  async function transferToSuccessor() {
    if (successor) {
      await dispatch(transferOwnership(successor.userId));
    }
  }

  return { candidates, successor, setSuccessorId, transferToSuccessor };
}
