import type {Report} from '@kilau/domain';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountRow, Icon, Touchable, type DateRange} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {BarPlot} from './BarPlot';
import {createBars, getBarPeriod, type Bar} from './bars';

interface RevenueChartProps {
  dailyTotals: Report['dailyTotals'];
  onRangePress: (range: DateRange) => void;
}

export function RevenueChart({dailyTotals, onRangePress}: RevenueChartProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const bars = useMemo(() => createBars(dailyTotals), [dailyTotals]);
  const [pressedIndex, setPressedIndex] = useState<number>();

  const period = getBarPeriod(dailyTotals.length);
  const amounts = bars.map(bar => bar.revenueReceived);
  const selectedIndex =
    pressedIndex ?? amounts.lastIndexOf(Math.max(...amounts));
  const selectedBar = bars[selectedIndex];
  const tickPattern = {
    day: bars.length <= 7 ? 'ddd' : 'D MMM',
    week: 'D MMM',
    month: 'MMM YY',
  }[period];
  const getBarTitle = ({from, to}: Bar) =>
    from === to ? format.date(from) : format.dateRange(from, to);

  return (
    <>
      <BarPlot
        bars={bars}
        selectedIndex={selectedIndex}
        onSelect={setPressedIndex}
        getTickLabel={bar => format.datePattern(bar.from, tickPattern)}
        getAccessibleName={bar =>
          `${getBarTitle(bar)}: ${format.rupiah(bar.revenueReceived)}`
        }
      />
      {selectedBar && (
        <Touchable
          accessibilityHint={t('reports.openRangeHint')}
          onPress={() =>
            onRangePress({from: selectedBar.from, to: selectedBar.to})
          }
          style={tw`flex-row items-center gap-1 rounded-input bg-input py-2 pl-3 pr-1`}>
          <View style={tw`flex-1`}>
            <AmountRow
              variant="item"
              label={getBarTitle(selectedBar)}
              detail={t('reports.orderCount', {
                count: selectedBar.orderCount,
                formattedCount: format.number(selectedBar.orderCount),
              })}
              value={format.rupiah(selectedBar.revenueReceived)}
            />
          </View>
          <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
      )}
    </>
  );
}
