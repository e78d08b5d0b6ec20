import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Icon,
  SectionHeader,
  Skeleton,
  Touchable,
} from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { Cutout } from '../../../illustrations';
import { selectCatalogStatus, selectShelfItems } from '../../../state';
import {
  createStyles,
  maxCompactFontScale,
  palette,
  radii,
  spacing,
} from '../../../theme';
import { strings } from '../../../translations';

const PLANK_HEIGHT = 8;

function useShelfLayout() {
  const isLargeText = useIsLargeText();
  return useIsTablet()
    ? { slotCount: 5, pictureHeight: 132 }
    : { slotCount: isLargeText ? 2 : 3, pictureHeight: 74 };
}

function ShelfSlot({ label, isLocked, onPress, children }) {
  const styles = useStyles();
  const { pictureHeight } = useShelfLayout();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.slot}>
      <View style={[styles.pictureBox, { height: pictureHeight }]}>
        {children}
      </View>
      <AppText
        variant="label"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={maxCompactFontScale}
      >
        {label}
      </AppText>
      {isLocked && (
        <Icon
          name="lock-closed"
          size={14}
          color="textMuted"
          style={styles.lock}
        />
      )}
    </Touchable>
  );
}

export function ShelfPreview({ child }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openActivity = useOpenActivity();
  const shelfItems = useSelector(state => selectShelfItems(state, child.id));
  const catalogStatus = useSelector(selectCatalogStatus);
  const { slotCount, pictureHeight } = useShelfLayout();
  return (
    <View style={styles.section}>
      <SectionHeader
        title={strings.today.shelfTitle(child.name)}
        actionLabel={
          shelfItems.length > slotCount
            ? strings.today.seeAll(shelfItems.length)
            : strings.today.openShelf
        }
        onAction={() => navigation.navigate('Shelf')}
      />
      {catalogStatus === 'loading' && <Skeleton height={128} />}
      {catalogStatus === 'ready' && (
        <View style={styles.shelf}>
          <View style={[styles.plank, { top: spacing.md + pictureHeight }]} />
          {shelfItems.slice(0, slotCount).map(({ activity }) => (
            <ShelfSlot
              key={activity.id}
              label={activity.title}
              isLocked={activity.isLocked}
              onPress={() => openActivity(activity)}
            >
              <Cutout scene={activity.illustration} style={styles.picture} />
            </ShelfSlot>
          ))}
          {shelfItems.length < slotCount && (
            <ShelfSlot
              label={strings.today.emptySlot}
              onPress={() => navigation.navigate('Activities')}
            >
              <View style={styles.emptySlot}>
                <Icon name="add" color="textMuted" />
              </View>
            </ShelfSlot>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: 10, marginTop: spacing.xs },
  shelf: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.exerciseBackground,
  },
  plank: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: PLANK_HEIGHT,
    borderRadius: 3,
    borderBottomWidth: 3,
    borderBottomColor: palette.wood.shade,
    backgroundColor: palette.wood.base,
  },
  slot: { flex: 1, gap: PLANK_HEIGHT + 6 },
  pictureBox: {
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  picture: { width: '100%', height: '100%' },
  lock: { position: 'absolute', top: 0, right: 0 },
  emptySlot: {
    width: 72,
    height: 46,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.wood.shade,
    borderRadius: 10,
  },
}));
