import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Touchable } from '../../../components';
import { convertToAmounts } from '../../../domain';
import { selectUnitSystem } from '../../../state';
import { createStyles, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatShortDate } from '../../../utils/format';

export function GrowthRow({ record, isFirst, isLast, onPress }) {
  const styles = useStyles();
  const unitSystem = useSelector(selectUnitSystem);
  const Container = onPress ? Touchable : View;
  const formatMeasure = measure =>
    record[measure] === null
      ? '—'
      : strings.growth.amounts(
          convertToAmounts(measure, record[measure], unitSystem),
        );

  return (
    <Container
      onPress={onPress}
      style={[
        styles.row,
        isFirst ? styles.firstRow : styles.dividedRow,
        isLast && styles.lastRow,
      ]}
    >
      <View style={styles.date}>
        <AppText>{formatShortDate(record.date)}</AppText>
        {record.isPending && (
          <AppText variant="caption" color="textMuted">
            {strings.sync.waiting}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong">{formatMeasure('heightCm')}</AppText>
      <AppText color="textMuted" align="right" style={styles.weight}>
        {formatMeasure('weightKg')}
      </AppText>
    </Container>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  date: { flexGrow: 1 },
  weight: { minWidth: '28%' },
}));
