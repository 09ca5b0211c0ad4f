import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountText,
  Badge,
  Card,
  Row,
  Text,
  type DateRange,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {ReportResult} from '../../store/reports/lastReport';
import {RevenueChart} from './chart/RevenueChart';
import {getChangePercent} from './reportRanges';

const CHANGE_APPEARANCE = {
  up: {icon: 'arrow-up', tone: 'success'},
  down: {icon: 'arrow-down', tone: 'danger'},
  same: {icon: 'equal', tone: 'neutral'},
} as const;

function ChangeBadge({percent}: {percent: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const nonZeroDirection = percent > 0 ? 'up' : 'down';
  const direction = percent === 0 ? 'same' : nonZeroDirection;
  return (
    <Badge
      {...CHANGE_APPEARANCE[direction]}
      label={t(`reports.change.${direction}`, {
        percent: format.number(Math.abs(percent)),
      })}
    />
  );
}

interface RevenueCardProps {
  result: ReportResult;
  onRangePress: (range: DateRange) => void;
}

export function RevenueCard({
  result: {query, report, previousRevenue},
  onRangePress,
}: RevenueCardProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const changePercent = getChangePercent(
    report.revenueReceived,
    previousRevenue,
  );

  return (
    <Card>
      <View>
        <Row style={tw`min-h-6 flex-wrap justify-between gap-y-1`}>
          <Text variant="caption" color="secondaryText">
            {t('reports.revenue')}
          </Text>
          {changePercent !== null && <ChangeBadge percent={changePercent} />}
        </Row>
        <AmountText>{format.rupiah(report.revenueReceived)}</AmountText>
        {previousRevenue > 0 && (
          <Text variant="small" color="secondaryText">
            {t('reports.previousRevenue', {
              amount: format.rupiah(previousRevenue),
              count: report.dailyTotals.length,
            })}
          </Text>
        )}
      </View>
      {report.dailyTotals.length > 1 && (
        <RevenueChart
          key={`${query.from}/${query.to}`}
          dailyTotals={report.dailyTotals}
          onRangePress={onRangePress}
        />
      )}
    </Card>
  );
}
