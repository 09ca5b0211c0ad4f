import {useNavigation} from '@react-navigation/native';
import type {ActivityTotals} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Section, SegmentedControl} from '../../components';
import {useFormat} from '../../context';
import type {ReportResult} from '../../store/reports/lastReport';
import {BreakdownList, type BreakdownRow} from './BreakdownList';

const DIMENSIONS = ['service', 'method', 'employee'] as const;
type Dimension = (typeof DIMENSIONS)[number];

export function BreakdownCards({
  result: {query, report},
}: {
  result: ReportResult;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [dimension, setDimension] = useState<Dimension>('service');
  const {from, to, branchId} = query;

  function createActivityRow(
    key: string,
    label: string,
    totals: ActivityTotals,
  ): BreakdownRow {
    return {
      key,
      label,
      detail: t('reports.ordersWorth', {
        count: totals.orderCount,
        formattedCount: format.number(totals.orderCount),
        amount: format.rupiah(totals.orderTotal),
      }),
      amount: totals.revenueReceived,
    };
  }

  const rowsByDimension: Record<Dimension, BreakdownRow[]> = {
    service: report.byService.map(service => ({
      key: `${service.serviceId}/${service.unit}`,
      label: service.serviceName,
      detail: format.quantity(service.quantity, service.unit),
      amount: service.amount,
    })),
    method: report.byMethod.map(({method, amount}) => ({
      key: method,
      label: t(`common.method.${method}`),
      amount,
      onPress: () =>
        navigation.navigate('MethodPayments', {method, from, to, branchId}),
    })),
    employee: report.byEmployee.map(employee =>
      createActivityRow(employee.memberId, employee.displayName, employee),
    ),
  };

  return (
    <>
      <Card>
        <SegmentedControl
          label={t('reports.breakdown')}
          options={DIMENSIONS.map(value => ({
            value,
            label: t(`reports.dimension.${value}`),
          }))}
          value={dimension}
          onChange={setDimension}
        />
        <BreakdownList key={dimension} rows={rowsByDimension[dimension]} />
      </Card>
      {branchId === undefined && (
        <Section title={t('reports.byBranch')}>
          <Card>
            <BreakdownList
              rows={report.byBranch.map(branch =>
                createActivityRow(branch.branchId, branch.branchName, branch),
              )}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
