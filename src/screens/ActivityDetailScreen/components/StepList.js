import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../components';
import { spacing, useTheme } from '../../../theme';
import { strings } from '../../../translations';

export function StepList({ activity }) {
  const navigation = useNavigation();
  const areaColors = useTheme().colors.areas[activity.area];
  return (
    <View style={styles.list}>
      {activity.steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.number, { backgroundColor: areaColors.tint }]}>
            <AppText
              variant="control"
              allowFontScaling={false}
              style={{ color: areaColors.text }}
            >
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
      <Button
        variant="secondary"
        icon="play-outline"
        label={strings.activities.showSteps}
        onPress={() =>
          navigation.navigate('ActivitySteps', { activityId: activity.id })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingTop: spacing.xs },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, paddingTop: 3 },
});
