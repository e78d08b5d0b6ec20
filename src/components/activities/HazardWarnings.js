import { useSelector } from 'react-redux';
import { selectHazardWarnings } from '../../state';
import { strings } from '../../translations';
import { Notice } from '../status/Notice';

/** Warnings particular to this family: a sibling under three, or a child outside the age window. */
export function HazardWarnings({ childId, activityId, style }) {
  const warnings = useSelector(state =>
    selectHazardWarnings(state, childId, activityId),
  );
  return warnings.map(warning => (
    <Notice
      key={warning.type}
      tone="warning"
      icon="warning-outline"
      message={strings.activities.hazardWarnings[warning.type](warning)}
      style={style}
    />
  ));
}
