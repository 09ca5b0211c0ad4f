import {SERVICE_ICON_NAMES} from '@kilau/domain';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FieldFrame, Icon, Touchable} from '../../../components';
import {useTheme} from '../../../context';
import type {ServiceValues} from './serviceValues';

export function IconField({control}: {control: Control<ServiceValues>}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {field} = useController({control, name: 'iconName'});
  return (
    <FieldFrame label={t('catalog.form.icon')}>
      <View
        role="radiogroup"
        aria-label={t('catalog.form.icon')}
        style={tw`-m-1 flex-row flex-wrap`}>
        {SERVICE_ICON_NAMES.map(iconName => {
          const isSelected = iconName === field.value;
          return (
            <View key={iconName} style={tw`w-1/4 p-1`}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                aria-label={t(`catalog.icon.${iconName}`)}
                onPress={() => field.onChange(iconName)}
                style={tw.style(
                  'h-12 items-center justify-center rounded-input border-2',
                  isSelected
                    ? 'border-primary bg-primarySurface'
                    : 'border-transparent bg-input',
                )}>
                <Icon
                  name={iconName}
                  size={24}
                  color={isSelected ? 'primaryText' : 'secondaryText'}
                />
              </Touchable>
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
}
