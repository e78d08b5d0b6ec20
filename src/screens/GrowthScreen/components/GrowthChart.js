import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { AppText } from '../../../components';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { typography, useTheme } from '../../../theme';
import { strings } from '../../../translations';

const CHART_HEIGHTS = { phone: 170, tablet: 300 };
const VALUE_AXIS_WIDTH = 56;
const PLOT_PADDING = 10;
// With more points than this, markers would cover the line.
const MAX_MARKER_COUNT = 24;
const MIN_DAY_COUNT_FOR_MONTH_LABELS = 90;

function Plot({ chart, width, height }) {
  const { colors } = useTheme();
  const scaleX = x =>
    VALUE_AXIS_WIDTH +
    PLOT_PADDING +
    x * (width - VALUE_AXIS_WIDTH - 2 * PLOT_PADDING);
  const scaleY = y => PLOT_PADDING + (1 - y) * (height - 2 * PLOT_PADDING);

  const { points, ticks, unit } = chart;
  const linePath = `M${points.map(({ x, y }) => `${scaleX(x)} ${scaleY(y)}`).join('L')}`;
  const markedPoints =
    points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;

  return (
    <Svg width={width} height={height}>
      <Path
        d={`${linePath}V${scaleY(0)}H${scaleX(points[0].x)}Z`}
        fill={colors.primaryTint}
        opacity={0.7}
      />
      {ticks.map(({ value, y }) => (
        <G key={value} transform={`translate(0 ${scaleY(y)})`}>
          <Line x1={VALUE_AXIS_WIDTH} x2={width} stroke={colors.border} />
          <Text
            y={4}
            fill={colors.textMuted}
            fontFamily={typography.caption.fontFamily}
            fontSize={12}
          >
            {strings.growth.amounts({ [unit]: value })}
          </Text>
        </G>
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markedPoints.map(({ record, x, y }) => (
        <Circle
          key={record.id}
          cx={scaleX(x)}
          cy={scaleY(y)}
          r={5}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
}

/** @param props.chart A result of `layOutGrowthChart`. */
export function GrowthChart({ chart, label }) {
  const height = useIsTablet() ? CHART_HEIGHTS.tablet : CHART_HEIGHTS.phone;
  const [width, setWidth] = useState(0);
  const { axisDates, dayCount } = chart;
  const dateFormat =
    strings.growth.axisDateFormats[
      dayCount < MIN_DAY_COUNT_FOR_MONTH_LABELS ? 'days' : 'months'
    ];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={{ height }}>
        {width > 0 && <Plot chart={chart} width={width} height={height} />}
      </View>
      <View
        style={[
          styles.dateAxis,
          axisDates.length === 1 && styles.centeredDateAxis,
        ]}
      >
        {axisDates.map(date => (
          <AppText
            key={date}
            variant="caption"
            color="textMuted"
            allowFontScaling={false}
          >
            {dayjs(date).format(dateFormat)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dateAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: VALUE_AXIS_WIDTH,
  },
  centeredDateAxis: { justifyContent: 'center' },
});
