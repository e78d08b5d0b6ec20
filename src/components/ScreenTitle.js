import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

export function ScreenTitle({ title, description }) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {description && <AppText color="textMuted">{description}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', gap: spacing.xs },
});
