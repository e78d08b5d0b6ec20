import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { countCharacters } from '../domain';
import { typography, useTheme } from '../theme';
import { strings } from '../translations';
import { AppText } from './AppText';
import { Field, useFieldStyles } from './Field';

const COUNTER_THRESHOLD = 0.8;

/** @param {number} props.maxCharacters Shows a counter near and over the limit. Input is never truncated. */
export function TextField({
  label,
  hint,
  error,
  value,
  maxCharacters,
  multiline,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);
  const isOverLimit = characterCount > maxCharacters;
  const errorMessage = isOverLimit
    ? strings.common.tooLong(maxCharacters)
    : error;

  const counter = characterCount >= maxCharacters * COUNTER_THRESHOLD && (
    <AppText variant="caption" color={isOverLimit ? 'danger' : 'textMuted'}>
      {strings.common.characterCount(characterCount, maxCharacters)}
    </AppText>
  );

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={errorMessage}
      counter={counter}
      style={style}
    >
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          fieldStyles.input,
          multiline ? styles.multiline : styles.singleLine,
          { color: colors.text },
          isFocused && fieldStyles.focusedInput,
          errorMessage && fieldStyles.invalidInput,
          inputStyle,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // A line height misaligns single-line input on iOS.
  singleLine: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    ...typography.bodyLarge,
    minHeight: 140,
    textAlignVertical: 'top',
  },
});
