import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { buildWidgetSnapshot } from '../../domain';
import { useServices } from '../../services/ServicesContext';
import {
  selectAppPhase,
  selectCatalogStatus,
  selectFamily,
  selectIsForeground,
  selectSelectedChild,
  selectShelfItems,
} from '../../state';
import { formatTimeRange } from '../../utils/format';

/** The widget keeps its last snapshot for as long as the store cannot say what is on the shelf. */
function selectWidgetAction(state) {
  const phase = selectAppPhase(state);
  if (phase === 'signedOut' || phase === 'needsFamily') {
    return 'clear';
  }
  const isLoaded =
    phase === 'ready' &&
    selectFamily(state) &&
    selectCatalogStatus(state) === 'ready';
  return isLoaded ? 'update' : 'keep';
}

/** Keeps the home-screen widget current. Renders nothing. */
export function WidgetPublisher() {
  const { widget } = useServices();
  const action = useSelector(selectWidgetAction);
  const child = useSelector(selectSelectedChild);
  const shelfItems = useSelector(state =>
    selectShelfItems(state, child?.id ?? null),
  );
  // The phone's 12- or 24-hour setting can change while the app is in the background.
  const isForeground = useSelector(selectIsForeground);

  useEffect(() => {
    if (action === 'clear') {
      widget.setSnapshot(null);
    } else if (action === 'update') {
      widget.setSnapshot(
        buildWidgetSnapshot({ child, shelfItems, formatTimeRange }),
      );
    }
  }, [widget, action, child, shelfItems, isForeground]);

  return null;
}
