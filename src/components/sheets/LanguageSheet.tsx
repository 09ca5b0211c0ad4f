import {LANGUAGES} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLanguage} from '../../store/preferences/selectors';
import {updatePreferences} from '../../store/preferences/thunks';
import type {SheetProps} from './BottomSheet';
import {OptionSheet} from './OptionSheet';

export function LanguageSheet(sheetProps: SheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector(selectLanguage);
  return (
    <OptionSheet
      {...sheetProps}
      title={t('more.language')}
      options={LANGUAGES.map(value => ({
        value,
        label: t(`common.language.${value}`),
      }))}
      value={selectedLanguage}
      onChange={language => dispatch(updatePreferences({language}))}
    />
  );
}
