import { StyleSheet, View } from 'react-native';
import { getTextTint, useTheme } from '../../theme';
import { AppText } from './AppText';

/** A person's initial on a tint derived from the name, so it is the same on every phone. */
export function Avatar({ name, size = 32 }) {
  const { tint, text } = getTextTint(useTheme().colors, name);
  const [initial] = name;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: tint,
        },
      ]}
    >
      <AppText
        variant="label"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
