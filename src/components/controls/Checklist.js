import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { minTouchTarget, spacing } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

function ChecklistItem({ text }) {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Touchable
      role="checkbox"
      aria-label={text}
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      style={styles.item}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isChecked ? 'success' : 'textMuted'}
      />
      <AppText color={isChecked ? 'textMuted' : 'text'} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

/** Items to tick off while gathering them. The ticks last while the list is on screen. */
export function Checklist({ items }) {
  return (
    <View>
      {items.map(text => (
        <ChecklistItem key={text} text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: minTouchTarget.adult,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
