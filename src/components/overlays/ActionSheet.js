import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';

/** @param {{title, icon, onPress, isDestructive?}[]} props.actions The sheet closes before an action runs. */
export function ActionSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
