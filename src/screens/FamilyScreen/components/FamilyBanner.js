import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Badge, Card } from '../../../components';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { Scene } from '../../../illustrations';
import {
  selectChildren,
  selectIsPlusActive,
  selectMembers,
} from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const HOME_SCENE = [
  { sprite: 'PottedPlant', x: -128, scale: 0.95 },
  { sprite: 'TeddyBear', x: -70, scale: 0.95 },
  { sprite: 'ToyHouse', x: 4, scale: 1.2 },
  { sprite: 'Mug', x: 76, color: 'blue' },
  { sprite: 'Mug', x: 120, scale: 0.75, color: 'yellow' },
];

export function FamilyBanner({ family }) {
  const childCount = useSelector(selectChildren).length;
  const memberCount = useSelector(selectMembers).length;
  const isPlusActive = useSelector(selectIsPlusActive);
  const isTablet = useIsTablet();
  return (
    <Card isFlush>
      <Scene
        scene={HOME_SCENE}
        area="practical"
        style={isTablet ? styles.tabletPicture : styles.picture}
      />
      {isPlusActive && (
        <Badge
          icon="sparkles"
          label={strings.activities.plusBadge}
          style={styles.badge}
        />
      )}
      <View style={styles.text}>
        <AppText variant="heading">{family.name}</AppText>
        <AppText variant="bodySmall" color="textMuted">
          {strings.family.summary(childCount, memberCount)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2.7 },
  tabletPicture: { height: 200 },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
