import { strings } from '../../translations';
import { Field } from '../forms/Field';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { Avatar } from '../primitives/Avatar';
import { Icon } from '../primitives/Icon';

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
