import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  LanguageSheet,
  ListGroup,
  ListRow,
  OptionSheet,
  Section,
} from '../../components';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectFailedCount,
  selectUnsentCount,
} from '../../store/outbox/selectors';
import {
  selectLanguage,
  selectThemePreference,
} from '../../store/preferences/selectors';
import {updatePreferences} from '../../store/preferences/thunks';
import {AlertSettingRow} from '../alerts/AlertSettingRow';

const THEME_OPTIONS = [
  {value: 'system', icon: 'theme-light-dark'},
  {value: 'light', icon: 'white-balance-sunny'},
  {value: 'dark', icon: 'weather-night'},
] as const;

export function PhoneSection() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const themePreference = useAppSelector(selectThemePreference);
  const unsentCount = useAppSelector(selectUnsentCount);
  const failedCount = useAppSelector(selectFailedCount);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme'>();
  const handleClose = () => setOpenSheet(undefined);

  return (
    <Section title={t('more.phone')}>
      <ListGroup>
        <ListRow
          icon="printer-outline"
          title={t('more.printer')}
          subtitle={t('more.printerHint')}
          onPress={() => navigate('Printer')}
        />
        <ListRow
          icon="account-switch-outline"
          title={t('more.switchCashier')}
          subtitle={t('more.switchCashierHint')}
          onPress={() => navigate('SwitchCashier')}
        />
        <ListRow
          icon="cloud-sync-outline"
          tone={failedCount > 0 ? 'danger' : 'primary'}
          title={t('more.sync')}
          subtitle={
            unsentCount > 0
              ? t('more.unsentCount', {count: unsentCount})
              : t('more.allSent')
          }
          onPress={() => navigate('Sync')}
        />
        <AlertSettingRow />
        <ListRow
          icon="translate"
          title={t('more.language')}
          subtitle={t(`common.language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('more.theme')}
          subtitle={t(`more.themeName.${themePreference}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon="text-box-search-outline"
          title={t('more.diagnostics')}
          subtitle={t('more.diagnosticsHint')}
          onPress={() => navigate('Logs')}
        />
      </ListGroup>
      <LanguageSheet visible={openSheet === 'language'} onClose={handleClose} />
      <OptionSheet
        visible={openSheet === 'theme'}
        title={t('more.theme')}
        options={THEME_OPTIONS.map(option => ({
          ...option,
          label: t(`more.themeName.${option.value}`),
        }))}
        value={themePreference}
        onChange={theme => dispatch(updatePreferences({theme}))}
        onClose={handleClose}
      />
    </Section>
  );
}
