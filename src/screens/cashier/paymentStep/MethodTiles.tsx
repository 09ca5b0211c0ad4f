import {PAYMENT_METHODS, type PaymentMethod} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, METHOD_ICONS, Text, Touchable} from '../../../components';
import {useTheme} from '../../../context';

interface MethodTilesProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function MethodTiles({value, onChange}: MethodTilesProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('common.paymentMethod')}
      style={tw`flex-row gap-2`}>
      {PAYMENT_METHODS.map(method => {
        const isSelected = method === value;
        const color = isSelected ? 'primaryText' : 'text';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(method)}
            style={tw.style(
              'flex-1 items-center gap-1 rounded-card border px-0.5 py-3',
              isSelected
                ? 'border-primary bg-primarySurface'
                : 'border-border bg-card',
            )}>
            <Icon name={METHOD_ICONS[method]} size={24} color={color} />
            <Text
              variant="small"
              weight="semibold"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.2}>
              {t(`common.method.${method}`).replace('-', '\u2011')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
