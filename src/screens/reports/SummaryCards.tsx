import {sumBy, type Report} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  AmountRow,
  AmountText,
  Card,
  Divider,
  Row,
  Section,
  Text,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {ColorName} from '../../theme';

function FigureCard({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}) {
  const {tw} = useTheme();
  return (
    <Card style={tw`flex-1 justify-between gap-0.5 py-3.5`}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <AmountText variant="heading" color={color}>
        {value}
      </AmountText>
    </Card>
  );
}

export function OrderFigures({report}: {report: Report}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  return (
    <Row style={tw`items-stretch gap-3`}>
      <FigureCard
        label={t('reports.ordersCreated')}
        value={format.number(report.orderCount)}
      />
      <FigureCard
        label={t('reports.outstanding')}
        value={format.rupiah(report.outstandingAmount)}
        color={report.outstandingAmount > 0 ? 'warningText' : 'text'}
      />
    </Row>
  );
}

export function OrderTotalsSection({report}: {report: Report}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('reports.orderValue')}>
      <Card>
        <AmountRow
          label={t('reports.serviceTotal')}
          value={format.rupiah(
            sumBy(report.byService, service => service.amount),
          )}
        />
        <AmountRow
          label={t('reports.discounts')}
          value={format.rupiah(-report.discountTotal)}
        />
        <AmountRow
          label={t('common.rounding')}
          value={format.signedRupiah(report.roundingTotal)}
        />
        <Divider />
        <AmountRow
          variant="total"
          label={t('reports.orderTotal')}
          value={format.rupiah(report.orderTotal)}
        />
        <Text variant="small" color="secondaryText">
          {t('reports.orderValueHint')}
        </Text>
      </Card>
    </Section>
  );
}

export function ExpensesSection({report}: {report: Report}) {
  const {t} = useTranslation();
  const format = useFormat();
  const netAmount = report.revenueReceived - report.expenseTotal;
  return (
    <Section title={t('reports.expenses')}>
      <Card>
        {report.byExpenseCategory.map(({category, amount}) => (
          <AmountRow
            key={category}
            label={t(`common.expenseCategory.${category}`)}
            value={format.rupiah(amount)}
          />
        ))}
        <AmountRow
          variant="item"
          label={t('reports.expenseTotal')}
          value={format.rupiah(report.expenseTotal)}
        />
        <Divider />
        <AmountRow
          variant="total"
          label={t('reports.netRevenue')}
          value={format.rupiah(netAmount)}
          valueColor={netAmount < 0 ? 'dangerText' : 'successText'}
        />
      </Card>
    </Section>
  );
}
