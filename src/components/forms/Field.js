import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { AppText } from '../primitives/AppText';

/** A form control with its label above and its error (or hint) and counter below. */
export function Field({
  label,
  hint,
  error,
  counter,
  style,
  children,
  ...viewProps
}) {
  const styles = useFieldStyles();
  const message = error ?? hint;
  return (
    <View style={[styles.field, style]} {...viewProps}>
      <AppText variant="control">{label}</AppText>
      {children}
      {(message || counter) && (
        <View style={styles.footer}>
          <AppText
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter}
        </View>
      )}
    </View>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-end',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.danger },
  // The value stays legible, unlike the label of a disabled button.
  readOnlyInput: { opacity: 1, backgroundColor: colors.surfaceMuted },
}));
