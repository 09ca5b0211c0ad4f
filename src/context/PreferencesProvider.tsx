import {TIME_ZONES} from '@kilau/domain';
import {useLayoutEffect, useMemo, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {i18n} from '../i18n';
import {useAppSelector} from '../store/hooks';
import {
  selectLanguage,
  selectThemePreference,
} from '../store/preferences/selectors';
import {selectToday} from '../store/time/selectors';
import type {RootState} from '../store/types';
import {createFormatter} from '../utils/formatter';
import {useAdapters} from './AdaptersContext';
import {FormatContext} from './FormatContext';
import {ThemeProvider} from './ThemeContext';

const selectDisplayTimeZone = (state: RootState) =>
  state.records.branch?.timeZone ?? TIME_ZONES[0];

/** Applies the stored theme and language, and the branch's time zone. */
export function PreferencesProvider({children}: {children: ReactNode}) {
  const {appearance} = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = useAppSelector(selectThemePreference);
  const language = useAppSelector(selectLanguage);
  const timeZone = useAppSelector(selectDisplayTimeZone);
  const today = useAppSelector(selectToday);

  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const formatter = useMemo(
    () => createFormatter({language, timeZone, today}),
    [language, timeZone, today],
  );

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useLayoutEffect(() => {
    appearance.setTheme(themePreference);
  }, [appearance, themePreference]);

  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <FormatContext value={formatter}>{children}</FormatContext>
    </ThemeProvider>
  );
}
