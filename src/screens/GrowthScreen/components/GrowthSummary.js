import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card } from '../../../components';
import { convertToAmounts, layOutGrowthChart } from '../../../domain';
import { SpotIllustration } from '../../../illustrations';
import { selectUnitSystem } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatDate } from '../../../utils/format';
import { GrowthChart } from './GrowthChart';

export function GrowthSummary({ records, measure }) {
  const unitSystem = useSelector(selectUnitSystem);
  const chart = layOutGrowthChart(records, measure, unitSystem);
  const measureName = strings.growth.measures[measure];

  if (!chart) {
    return (
      <Card style={styles.emptyCard}>
        <SpotIllustration name="emptyGrowth" size={160} />
        <AppText color="textMuted" align="center">
          {strings.growth.notMeasured(measureName)}
        </AppText>
      </Card>
    );
  }
  const latestRecord = chart.points.at(-1).record;
  return (
    <Card>
      <View style={styles.latest}>
        <AppText variant="title">
          {strings.growth.amounts(
            convertToAmounts(measure, latestRecord[measure], unitSystem),
          )}
        </AppText>
        <AppText color="textMuted">
          {strings.growth.measuredOn(formatDate(latestRecord.date))}
        </AppText>
      </View>
      <GrowthChart
        chart={chart}
        label={strings.growth.chart(
          measureName,
          chart.unit,
          chart.points.length,
        )}
      />
      {chart.points.length === 1 && (
        <AppText variant="caption" color="textMuted" align="center">
          {strings.growth.firstRecordHint}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center' },
  latest: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
