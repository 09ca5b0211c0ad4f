import {useState} from 'react';
import {Pressable, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {Text} from '../../../components';
import {useTheme} from '../../../context';
import {useCompactAmount} from '../useCompactAmount';
import {getAxisMaximum, type Bar} from './bars';

const PLOT_HEIGHT = 120;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const TICK_WIDTH = 56;
const GRID_FRACTIONS = [1, 0.5, 0];

interface BarPlotProps {
  bars: Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  getTickLabel: (bar: Bar) => string;
  getAccessibleName: (bar: Bar) => string;
}

export function BarPlot({
  bars,
  selectedIndex,
  onSelect,
  getTickLabel,
  getAccessibleName,
}: BarPlotProps) {
  const {tw, colors} = useTheme();
  const formatCompactAmount = useCompactAmount();
  const [width, setWidth] = useState(0);
  const axisMaximum = getAxisMaximum(
    Math.max(...bars.map(bar => bar.revenueReceived)),
  );
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
  const tickInterval = bars.length <= 7 ? 1 : Math.ceil(bars.length / 4);
  const getGridY = (fraction: number) =>
    0.5 + (1 - fraction) * (PLOT_HEIGHT - 1);

  return (
    <View style={tw`flex-row gap-2 pt-2`}>
      <View
        aria-hidden
        style={tw.style('-mt-2 justify-between', {height: PLOT_HEIGHT + 16})}>
        {GRID_FRACTIONS.map(fraction => (
          <Text
            key={fraction}
            variant="small"
            color="secondaryText"
            allowFontScaling={false}>
            {formatCompactAmount(axisMaximum * fraction)}
          </Text>
        ))}
      </View>
      <View
        style={tw`flex-1 pb-6`}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
          {GRID_FRACTIONS.map(fraction => (
            <Line
              key={fraction}
              x1={0}
              x2={width}
              y1={getGridY(fraction)}
              y2={getGridY(fraction)}
              stroke={colors.border}
            />
          ))}
          {bars.map((bar, index) => {
            const height = Math.max(
              (bar.revenueReceived / axisMaximum) * PLOT_HEIGHT,
              MIN_BAR_HEIGHT,
            );
            return (
              <Rect
                key={bar.from}
                x={(index + 0.5) * slotWidth - barWidth / 2}
                y={PLOT_HEIGHT - height}
                width={barWidth}
                height={height}
                rx={Math.min(barWidth / 4, height / 2)}
                fill={
                  index === selectedIndex ? colors.primary : colors.primaryMuted
                }
              />
            );
          })}
        </Svg>
        {bars.map(
          (bar, index) =>
            index % tickInterval === Math.floor((tickInterval - 1) / 2) && (
              <Text
                key={bar.from}
                aria-hidden
                variant="small"
                color="secondaryText"
                align="center"
                allowFontScaling={false}
                style={tw.style('absolute bottom-0', {
                  left: (index + 0.5) * slotWidth - TICK_WIDTH / 2,
                  width: TICK_WIDTH,
                })}>
                {getTickLabel(bar)}
              </Text>
            ),
        )}
        <View style={tw`absolute inset-0 flex-row`}>
          {bars.map((bar, index) => (
            <Pressable
              key={bar.from}
              role="button"
              aria-label={getAccessibleName(bar)}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={tw`flex-1`}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
