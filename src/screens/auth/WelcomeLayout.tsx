import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Row, ScreenLayout, Text} from '../../components';
import {useTheme} from '../../context';

/** The branded layout of the screens that have no screen to go back to. */
export function WelcomeLayout({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScreenLayout surface="card" header={<View style={{height: insets.top}} />}>
      <View style={tw`w-full max-w-110 grow gap-4 self-center px-2`}>
        <Row style={tw`max-h-28 grow items-end pb-3`}>
          <Row style={tw`gap-3`}>
            <View
              style={tw`h-14 w-14 items-center justify-center rounded-card bg-primary`}>
              <Icon name="shimmer" size={32} color="onFill" />
            </View>
            <Text variant="display">{t('common.appName')}</Text>
          </Row>
        </Row>
        {children}
      </View>
    </ScreenLayout>
  );
}

export function WelcomeHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1 pb-1`}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={3}
        style={tw`text-2xl`}>
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
}
