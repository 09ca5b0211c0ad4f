import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountRow,
  Button,
  Icon,
  ProgressBar,
  Text,
  Touchable,
} from '../../components';
import {useFormat, useTheme} from '../../context';

const COLLAPSED_ROW_COUNT = 6;

export interface BreakdownRow {
  key: string;
  label: string;
  detail?: string;
  amount: number;
  onPress?: () => void;
}

export function BreakdownList({rows}: {rows: BreakdownRow[]}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const maxAmount = Math.max(1, ...rows.map(row => row.amount));
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  if (rows.length === 0) {
    return (
      <Text
        variant="detail"
        color="secondaryText"
        align="center"
        style={tw`py-3`}>
        {t('reports.noRows')}
      </Text>
    );
  }

  function renderRow({key, label, detail, amount, onPress}: BreakdownRow) {
    const content = (
      <View key={key} style={tw`shrink grow gap-1.5`}>
        <AmountRow
          variant="item"
          label={label}
          detail={detail}
          value={format.rupiah(amount)}
        />
        <View aria-hidden>
          <ProgressBar label={label} value={amount / maxAmount} />
        </View>
      </View>
    );
    if (!onPress) {
      return content;
    }
    return (
      <Touchable
        key={key}
        onPress={onPress}
        style={tw`-my-1 -mr-2 min-h-12 flex-row items-center gap-1`}>
        {content}
        <Icon name="chevron-right" color="secondaryText" />
      </Touchable>
    );
  }

  return (
    <>
      {visibleRows.map(renderRow)}
      {visibleRows.length < rows.length && (
        <Button
          variant="link"
          size="compact"
          title={t('reports.showAll', {total: rows.length})}
          onPress={() => setIsExpanded(true)}
          style={tw`-mb-3 -mt-1`}
        />
      )}
    </>
  );
}
