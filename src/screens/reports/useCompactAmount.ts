import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context';

const SCALES = [
  {divisor: 1_000_000_000, key: 'billion'},
  {divisor: 1_000_000, key: 'million'},
  {divisor: 1_000, key: 'thousand'},
] as const;

/** Returns a function that abbreviates an amount for an axis or a calendar cell: `1.2M`. */
export function useCompactAmount() {
  const {t} = useTranslation();
  const format = useFormat();
  return (amount: number) => {
    const roundedAmount = Number(amount.toPrecision(3));
    const scale = SCALES.find(({divisor}) => roundedAmount >= divisor);
    if (!scale) {
      return format.number(amount);
    }
    const value = roundedAmount / scale.divisor;
    return t(`reports.compact.${scale.key}`, {
      value: format.number(Number(value.toFixed(value < 10 ? 1 : 0))),
    });
  };
}
