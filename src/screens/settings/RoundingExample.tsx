import {applyRounding, type Rounding} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {AmountRow, Card, Divider, Footnote, Section} from '../../components';
import {useFormat} from '../../context';

const EXAMPLE_AMOUNT = 17_800;

export function RoundingExample({rounding}: {rounding: Rounding}) {
  const {t} = useTranslation();
  const format = useFormat();
  const total = applyRounding(EXAMPLE_AMOUNT, rounding);
  return (
    <Section
      title={
        rounding.mode === 'off'
          ? t('settings.rounding.example')
          : t('settings.rounding.exampleWith', {
              multiple: format.rupiah(rounding.multiple),
            })
      }>
      <Card>
        <AmountRow
          label={t('settings.rounding.before')}
          value={format.rupiah(EXAMPLE_AMOUNT)}
        />
        <AmountRow
          label={t('common.rounding')}
          value={format.signedRupiah(total - EXAMPLE_AMOUNT)}
        />
        <Divider />
        <AmountRow
          variant="total"
          label={t('settings.rounding.customerPays')}
          value={format.rupiah(total)}
        />
      </Card>
      <Footnote>{t('settings.rounding.note')}</Footnote>
    </Section>
  );
}
