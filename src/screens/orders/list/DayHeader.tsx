import {countDaysBetween} from '@kilau/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Text, Touchable} from '../../../components';
import {useFormat, useTheme} from '../../../context';

interface DayHeaderProps {
  date: string;
  isFirst: boolean;
  /** Adds the button that starts a selection. */
  onSelect?: () => void;
}

export const DayHeader = memo(function DayHeaderContent({
  date,
  isFirst,
  onSelect,
}: DayHeaderProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const isRecent = countDaysBetween(date, format.today) <= 1;
  const isThisYear = date.slice(0, 4) === format.today.slice(0, 4);
  return (
    <Row
      style={tw.style('justify-between', isFirst ? 'min-h-12' : 'pb-2 pt-1.5')}>
      <Text
        role="heading"
        variant="label"
        color="secondaryText"
        style={tw`shrink`}>
        {isRecent
          ? format.relativeDate(date)
          : format.datePattern(
              date,
              isThisYear ? 'dddd, D MMM' : 'dddd, D MMM YYYY',
            )}
      </Text>
      {onSelect && (
        <Touchable
          onPress={onSelect}
          style={tw`min-h-12 min-w-12 items-end justify-center`}>
          <Text variant="label" weight="bold" color="primaryText">
            {t('orders.selection.start')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
});
