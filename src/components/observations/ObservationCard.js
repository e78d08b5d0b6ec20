import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { hasPhoto } from '../../domain';
import { selectActivityById } from '../../state';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { Touchable } from '../primitives/Touchable';
import { ObservationAuthor } from './ObservationAuthor';
import { ObservationPhoto } from './ObservationPhoto';

function ActivityTag({ activity }) {
  const { tint, text } = useTheme().colors.areas[activity.area];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <AppText variant="label" style={{ color: text }}>
        {activity.title}
      </AppText>
    </View>
  );
}

export const ObservationCard = memo(function ObservationCard({
  observation,
  style,
}) {
  const navigation = useNavigation();
  const activity = useSelector(state =>
    selectActivityById(state, observation.activityId),
  );
  // The photo's controls are siblings of the text, because a screen reader cannot reach nested buttons.
  return (
    <Card isFlush style={style}>
      {hasPhoto(observation) && <ObservationPhoto observation={observation} />}
      <Touchable
        onPress={() =>
          navigation.navigate('Observation', { observationId: observation.id })
        }
        style={styles.body}
      >
        <AppText>{observation.note}</AppText>
        <View style={styles.footer}>
          <ObservationAuthor observation={observation} />
          {activity && <ActivityTag activity={activity} />}
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: 10, padding: spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
});
