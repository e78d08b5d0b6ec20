import { strings } from '../translations';
import { Avatar } from './Avatar';
import { Field } from './Field';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

/** Takes the result of `useOwnerSuccession`. Renders nothing when no transfer is required. */
export function SuccessorPicker({ succession }) {
  const { candidates, successor, setSuccessorId } = succession;
  if (!successor) {
    return null;
  }
  return (
    <Field label={strings.family.chooseOwner}>
      <ListGroup>
        {candidates.map(member => (
          <ListRow
            key={member.userId}
            role="radio"
            aria-label={member.displayName}
            aria-checked={member === successor}
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            trailing={
              member === successor ? (
                <Icon name="checkmark-circle" color="primary" />
              ) : (
                <Icon name="ellipse-outline" color="textMuted" />
              )
            }
            onPress={() => setSuccessorId(member.userId)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
