import { strings } from '../../translations';
import { toRectProps } from '../geometry';
import { AccessibleRegion } from '../stage';
import { getPlacedPieces, SUPPLY_ID } from './placements';

function isCoveredInPile(view, pieceViews) {
  if (!view.pileArea) {
    return false;
  }
  const pileViews = pieceViews.filter(
    ({ pileArea }) => pileArea === view.pileArea,
  );
  return view !== pileViews.at(-1);
}

function compareReadingOrder(first, second) {
  return (
    first.touchArea.y - second.touchArea.y ||
    first.touchArea.x - second.touchArea.x
  );
}

/** Exposes tap, then tap, to screen readers. A pile exposes only its top piece. */
export function AccessibleControls({ board }) {
  const { part, state, pieceViews, holdPiece, handleTap } = board;
  const exposedViews = pieceViews
    .filter(view => !isCoveredInPile(view, pieceViews))
    .sort(compareReadingOrder);

  return (
    <>
      {part.targets.map(target => (
        <AccessibleRegion
          key={target.id}
          testID={`target-${target.id}`}
          bounds={toRectProps(target.area)}
          label={strings.materials.target(
            target.label,
            getPlacedPieces(part, state, target).length,
          )}
          onActivate={() => handleTap(undefined, target.id)}
        />
      ))}
      <AccessibleRegion
        testID={`target-${SUPPLY_ID}`}
        bounds={toRectProps(part.supplyArea)}
        label={strings.materials.supply}
        onActivate={() => handleTap(undefined, SUPPLY_ID)}
      />
      {exposedViews.map(({ piece, target, touchArea }) => (
        <AccessibleRegion
          key={piece.id}
          testID={`${target ? 'placed' : 'loose'}-${piece.value}`}
          bounds={toRectProps(touchArea)}
          label={
            target
              ? strings.materials.placedPiece(piece.label, target.label)
              : piece.label
          }
          aria-selected={piece.id === state.selectedPieceId}
          onActivate={() => {
            holdPiece(piece.id);
            handleTap(piece.id, undefined);
          }}
        />
      ))}
    </>
  );
}
