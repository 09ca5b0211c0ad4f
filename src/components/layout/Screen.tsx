import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {IconButton} from '../controls/IconButton';
import {Text} from '../display/Text';
import {HeaderBar} from './HeaderBar';
import {ScreenLayout, type ScreenLayoutProps} from './ScreenLayout';

interface ScreenProps extends Omit<ScreenLayoutProps, 'header'> {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** The header's second row. */
  headerContent?: ReactNode;
  /** A full-width `Banner` under the header. */
  banner?: ReactNode;
  /** Replaces the back button's default action, `navigation.goBack`. */
  onBack?: () => void;
}

/** A stack screen with a back button and a title. */
export function Screen({
  title,
  subtitle,
  actions,
  headerContent,
  banner,
  onBack,
  ...layoutProps
}: ScreenProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  return (
    <ScreenLayout
      {...layoutProps}
      header={
        <>
          <HeaderBar content={headerContent} wide={layoutProps.wide}>
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack ?? navigation.goBack}
            />
            <View style={tw`flex-1 py-1 pr-2`}>
              <Text role="heading" variant="title" numberOfLines={1}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="secondaryText" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions}
          </HeaderBar>
          {banner}
        </>
      }
    />
  );
}
