import { useState } from 'react';
import { useSelector } from 'react-redux';
import { MissingRecordState, Screen, ScreenHeader } from '../../components';
import { selectChildById } from '../../state';
import { strings } from '../../translations';
import { ChildForm } from './components/ChildForm';
import { DeleteChildSheet } from './components/DeleteChildSheet';

export function ChildFormScreen({ route }) {
  const childId = route.params?.childId;
  const child = useSelector(state => selectChildById(state, childId));
  // The sheet holds its own copy, because it outlives the record it deletes.
  const [childToDelete, setChildToDelete] = useState(null);

  return (
    <>
      {childId && !child ? (
        <Screen header={<ScreenHeader isModal />}>
          <MissingRecordState
            title={strings.children.missingTitle}
            message={strings.children.missingMessage}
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
