import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Icon, SectionHeader, Touchable } from '../../../components';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { Cutout } from '../../../illustrations';
import { selectShelfItems } from '../../../state';
import { createStyles, palette, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const SLOT_COUNT = 3;
const PICTURE_HEIGHT = 76;
const PLANK_HEIGHT = 8;

function ShelfSlot({ label, isLocked, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.slot}>
      <View style={styles.pictureBox}>{children}</View>
      <AppText
        variant="label"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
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
  return (
    <View style={styles.section}>
      <SectionHeader
        title={strings.today.shelfTitle(child.name)}
        actionLabel={
          shelfItems.length > SLOT_COUNT
            ? strings.today.seeAll(shelfItems.length)
            : strings.today.openShelf
        }
        onAction={() => navigation.navigate('Shelf')}
      />
      <View style={styles.shelf}>
        <View style={styles.plank} />
        {shelfItems.slice(0, SLOT_COUNT).map(({ activity }) => (
          <ShelfSlot
            key={activity.id}
            label={activity.title}
            isLocked={activity.isLocked}
            onPress={() => openActivity(activity)}
          >
            <Cutout scene={activity.illustration} style={styles.picture} />
          </ShelfSlot>
        ))}
        {shelfItems.length < SLOT_COUNT && (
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
    top: spacing.md + PICTURE_HEIGHT,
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
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  picture: { width: '100%', height: PICTURE_HEIGHT },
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
