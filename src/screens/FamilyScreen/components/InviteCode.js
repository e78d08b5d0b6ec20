import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { AREAS } from '../../../domain';
import { radii, spacing, typography, useTheme } from '../../../theme';
import { strings } from '../../../translations';

/** The code as a row of letter tiles. Screen readers spell it out. */
export function InviteCode({ code }) {
  const { colors } = useTheme();
  const characters = [...code];
  return (
    <View
      accessible
      role="img"
      aria-label={strings.family.spellCode(characters)}
      testID="invite-code"
      style={styles.row}
    >
      {characters.map((character, index) => {
        const { tint, text } = colors.areas[AREAS[index]];
        return (
          <View key={index} style={[styles.tile, { backgroundColor: tint }]}>
            <AppText
              maxFontSizeMultiplier={1.2}
              style={[styles.character, { color: text }]}
            >
              {character}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  tile: {
    flex: 1,
    maxWidth: 60,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  character: {
    ...typography.instruction,
    fontFamily: typography.bodyStrong.fontFamily,
  },
});
