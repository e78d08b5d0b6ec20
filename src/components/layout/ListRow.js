import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

/** A row of a `ListGroup`. A pressable row ends in a chevron unless `trailing` is given (null for nothing). */
export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  isDestructive = false,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
  const decoration = icon ? (
    <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
  ) : (
    leading
  );
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = containerProps.onPress && trailing === undefined;
  return (
    <Container style={styles.row} {...containerProps}>
      {!isLargeText && decoration}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {hasChevron ? (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
