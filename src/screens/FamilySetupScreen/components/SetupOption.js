import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card } from '../../../components';
import { SpotIllustration } from '../../../illustrations';
import { spacing } from '../../../theme';

export function SetupOption({ illustration, title, description, onPress }) {
  const { height } = useWindowDimensions();
  return (
    <Card
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.card}
    >
      <SpotIllustration
        name={illustration}
        size={height < 700 ? 72 : height / 6}
      />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="textMuted" align="center">
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
});
