import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {PaperRow} from '../../services/printing/PaperDocument';
import {Text, type TextProps} from '../display/Text';
import {PaperRule} from './PaperParts';

const LABEL_PROPS: Record<PaperRow['kind'], TextProps> = {
  field: {variant: 'caption', color: 'secondaryText'},
  item: {variant: 'label'},
  amount: {variant: 'caption', color: 'secondaryText'},
  total: {variant: 'title'},
  balance: {variant: 'label', weight: 'bold'},
};

function PaperRowView({row}: {row: PaperRow}) {
  const {tw} = useTheme();
  const isField = row.kind === 'field';
  const labelProps = LABEL_PROPS[row.kind];
  return (
    <View>
      <View style={tw`flex-row justify-between gap-3`}>
        <Text {...labelProps} style={isField ? tw`max-w-1/2` : tw`flex-1`}>
          {row.label}
        </Text>
        <Text
          variant={row.kind === 'total' ? 'title' : 'label'}
          weight={labelProps.weight}
          align="right"
          style={isField && tw`flex-1`}>
          {row.value}
        </Text>
      </View>
      {row.details?.map(detail => (
        <Text
          key={detail}
          variant="small"
          color="secondaryText"
          align={isField ? 'right' : 'left'}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

export function PaperSection({rows}: {rows: PaperRow[]}) {
  const {tw} = useTheme();
  return rows.length === 0 ? null : (
    <>
      <PaperRule />
      <View style={tw`gap-1.5`}>
        {rows.map((row, index) => (
          <PaperRowView key={index} row={row} />
        ))}
      </View>
    </>
  );
}
