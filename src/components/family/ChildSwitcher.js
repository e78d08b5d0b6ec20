import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAddChild } from '../../hooks/useAddChild';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import {
  selectChildren,
  selectSelectedChild,
  setSelectedChildId,
} from '../../state';
import { createStyles, minTouchTarget, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../controls/Button';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../primitives/AppText';
import { Avatar } from '../primitives/Avatar';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

function ChildSheet({ selectedChildId, onClose }) {
  const dispatch = useDispatch();
  const children = useSelector(selectChildren);
  const addChild = useAddChild();
  return (
    <Sheet title={strings.children.choose} onClose={onClose}>
      <ListGroup>
        {children.map(child => (
          <ListRow
            key={child.id}
            role="radio"
            aria-label={child.name}
            aria-checked={child.id === selectedChildId}
            leading={<Avatar name={child.name} size={40} />}
            title={child.name}
            description={strings.children.summary(child)}
            trailing={
              child.id === selectedChildId && (
                <Icon name="checkmark-circle" color="primary" />
              )
            }
            onPress={() => {
              onClose();
              dispatch(setSelectedChildId(child.id));
            }}
          />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon="add"
        label={strings.children.add}
        onPress={() => {
          onClose();
          addChild();
        }}
      />
    </Sheet>
  );
}

/** Shows and changes the selected child. `isCompact` omits the age, for a header that also has a title. */
export function ChildSwitcher({ isCompact = false }) {
  const styles = useStyles();
  const child = useSelector(selectSelectedChild);
  const isLargeText = useIsLargeText();
  const isNameHidden = isCompact && isLargeText;
  const isAvatarHidden = useIsNarrowScreen() && isCompact && !isNameHidden;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!child) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={strings.children.switchFrom(child.name)}
        onPress={() => setIsSheetOpen(true)}
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          isAvatarHidden && styles.textOnlyPill,
        ]}
      >
        {!isAvatarHidden && <Avatar name={child.name} />}
        {!isNameHidden && (
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {child.name}
            {!isCompact && !isLargeText && (
              <AppText color="textMuted">
                {`  ${strings.children.shortAge(child.ageMonths)}`}
              </AppText>
            )}
          </AppText>
        )}
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isSheetOpen && (
        <ChildSheet
          selectedChildId={child.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  pill: {
    flexShrink: 1,
    minHeight: minTouchTarget.adult,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  compactPill: { maxWidth: 170 },
  textOnlyPill: { gap: spacing.xs, paddingLeft: 14 },
  name: { flexShrink: 1 },
}));
