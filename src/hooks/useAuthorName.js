import { useSelector } from 'react-redux';
import { selectMemberById } from '../state';
import { strings } from '../translations';

export function useAuthorName({ authorId }) {
  const author = useSelector(state => selectMemberById(state, authorId));
  return author?.displayName ?? strings.common.formerMember;
}
