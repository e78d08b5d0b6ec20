import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SpotIllustration } from '../../illustrations';
import { spacing } from '../../theme';
import { AppText } from '../primitives/AppText';

const MIN_HEIGHT_FOR_ILLUSTRATION = 780;

/** @param props.illustration A `SpotIllustration` name. It is left out where the content needs the height. */
export function ScreenTitle({ title, description, illustration }) {
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration =
    Boolean(illustration) && height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION;
  const align = hasIllustration ? 'center' : undefined;
  return (
    <View style={[styles.container, hasIllustration && styles.centered]}>
      {hasIllustration && (
        <SpotIllustration name={illustration} size={height / 6} />
      )}
      <AppText role="heading" variant="title" align={align}>
        {title}
      </AppText>
      {description && (
        <AppText color="textMuted" align={align}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', gap: spacing.xs },
  centered: { alignItems: 'center' },
});
