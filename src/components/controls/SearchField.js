import { TextInput, View } from 'react-native';
import {
  createStyles,
  maxCompactFontScale,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { strings } from '../../translations';
import { Icon } from '../primitives/Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText, autoFocus }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Icon name="search-outline" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxCompactFontScale}
        style={[styles.input, value === '' && styles.emptyInput]}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={strings.common.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  emptyInput: { marginRight: spacing.md },
}));
