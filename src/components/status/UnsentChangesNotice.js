import { useSelector } from 'react-redux';
import { selectHasUnsentChanges } from '../../state';
import { strings } from '../../translations';
import { Notice } from './Notice';

/** Warns before an action that clears this phone. Renders nothing once every change has been sent. */
export function UnsentChangesNotice() {
  const hasUnsentChanges = useSelector(selectHasUnsentChanges);
  return (
    hasUnsentChanges && (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        message={strings.family.unsentChanges}
      />
    )
  );
}
