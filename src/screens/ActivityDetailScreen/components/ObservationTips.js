import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListGroup } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing, useTheme } from '../../../theme';
import { strings } from '../../../translations';

export function ObservationTips({ activity }) {
  const iconColor = useTheme().colors.areas[activity.area].text;
  const isLargeText = useIsLargeText();
  const tips = [
    {
      icon: 'leaf-outline',
      title: strings.activities.purpose,
      text: activity.purpose,
    },
    {
      icon: 'eye-outline',
      title: strings.activities.watchFor,
      text: activity.observationPrompt,
    },
    {
      icon: 'arrow-down-circle-outline',
      title: strings.activities.easier,
      text: activity.easierVariation,
    },
    {
      icon: 'arrow-up-circle-outline',
      title: strings.activities.harder,
      text: activity.harderVariation,
    },
  ];
  return (
    <ListGroup>
      {tips.map(({ icon, title, text }) => (
        <View key={title} style={styles.tip}>
          {!isLargeText && <Icon name={icon} style={{ color: iconColor }} />}
          <View style={styles.text}>
            <AppText role="heading" variant="bodyStrong">
              {title}
            </AppText>
            <AppText color="textMuted">{text}</AppText>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
