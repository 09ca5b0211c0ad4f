import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, LanguageSheet, Row, Text, Touchable} from '../../components';
import {useTheme} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {
  selectLanguage,
  selectServerAddress,
} from '../../store/preferences/selectors';

/** The server address and the language, at the bottom of the sign-in screen. */
export function SignInLinks() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const serverAddress = useAppSelector(selectServerAddress);
  const language = useAppSelector(selectLanguage);
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);
  const serverName =
    serverAddress.replace(/^https?:\/\//, '') || t('auth.server.missing');
  const languageName = t(`common.language.${language}`);

  return (
    <Row style={tw`-mb-2 mt-auto justify-between gap-4`}>
      <Touchable
        aria-label={`${t('auth.server.title')}: ${serverName}`}
        onPress={() => navigation.navigate('ServerAddress')}
        style={tw`min-h-12 shrink flex-row items-center gap-1.5`}>
        <Icon name="server-outline" size={18} color="secondaryText" />
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          style={tw`shrink`}>
          {serverName}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`${t('more.language')}: ${languageName}`}
        onPress={() => setIsLanguageOpen(true)}
        style={tw`min-h-12 flex-row items-center gap-1.5`}>
        <Icon name="translate" size={18} color="secondaryText" />
        <Text variant="caption" color="secondaryText">
          {languageName}
        </Text>
      </Touchable>
      <LanguageSheet
        visible={isLanguageOpen}
        onClose={() => setIsLanguageOpen(false)}
      />
    </Row>
  );
}
