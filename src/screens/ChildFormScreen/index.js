import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import { selectChildById } from '../../state';
import { strings } from '../../translations';
import { ChildForm } from './components/ChildForm';
import { DeleteChildSheet } from './components/DeleteChildSheet';

export function ChildFormScreen({ navigation, route }) {
  const childId = route.params?.childId;
  const child = useSelector(state => selectChildById(state, childId));
  // The sheet holds its own copy, because it outlives the record it deletes.
  const [childToDelete, setChildToDelete] = useState(null);

  return (
    <>
      {childId && !child ? (
        <Screen header={<ScreenHeader isModal />}>
          <EmptyState
            illustration="deleted"
            title={strings.children.missingTitle}
            message={strings.children.missingMessage}
            actionLabel={strings.common.done}
            onAction={() => navigation.goBack()}
          />
        </Screen>
      ) : (
        <ChildForm child={child} onDelete={() => setChildToDelete(child)} />
      )}
      {childToDelete && (
        <DeleteChildSheet
          child={childToDelete}
          onClose={() => setChildToDelete(null)}
        />
      )}
    </>
  );
}
