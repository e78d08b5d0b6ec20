import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { countCharacters } from '../../domain';
import { FormViewportContext } from '../../hooks/useFormViewport';
import { typography, useTheme } from '../../theme';
import { strings } from '../../translations';
import { AppText, MAX_FONT_SCALE } from '../primitives/AppText';
import { Field, useFieldStyles } from './Field';

const COUNTER_THRESHOLD = 0.8;
const MULTILINE_HEIGHT = 140;
const LABEL_AND_MESSAGE_HEIGHT = 52;

/** A multiline input never outgrows the space above the keyboard, so it keeps its own caret in view. */
function getMultilineBounds({ maxFieldHeight }, fontScale) {
  const minHeight = Math.min(MULTILINE_HEIGHT * fontScale, maxFieldHeight);
  return {
    minHeight,
    maxHeight: Math.max(
      minHeight,
      maxFieldHeight - LABEL_AND_MESSAGE_HEIGHT * fontScale,
    ),
  };
}

/** @param {number} props.maxCharacters Shows a counter near and over the limit. Input is never truncated. */
export function TextField({
  ref,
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
  const { fontScale } = useWindowDimensions();
  const viewport = useContext(FormViewportContext);
  const fieldRef = useRef(null);
  const inputRef = useRef(null);
  const [fieldHeight, setFieldHeight] = useState(0);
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

  useImperativeHandle(ref, () => inputRef.current, []);

  useEffect(() => {
    if (isFocused) {
      viewport?.revealField(fieldRef.current, inputRef.current);
    }
  }, [isFocused, viewport, fieldHeight]);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field
      ref={fieldRef}
      onLayout={({ nativeEvent }) => setFieldHeight(nativeEvent.layout.height)}
      label={label}
      hint={hint}
      error={errorMessage}
      counter={counter}
      style={style}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value}
        multiline={multiline}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          fieldStyles.input,
          multiline ? styles.multiline : styles.singleLine,
          multiline && viewport && getMultilineBounds(viewport, fontScale),
          { color: colors.text },
          inputProps.readOnly && fieldStyles.readOnlyInput,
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
    minHeight: MULTILINE_HEIGHT,
    textAlignVertical: 'top',
  },
});
