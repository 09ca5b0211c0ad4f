import {readJsonAsync} from '../../services/storage/readJson';
import {publishDatabase} from '../records/publishDatabase';
import {branchSwitched} from '../sync/slice';
import type {AppThunk} from '../types';
import {type Preferences, preferencesChanged} from './slice';

const KEY_PREFIX = 'preferences/';
const PREFERENCE_NAMES: (keyof Preferences)[] = [
  'language',
  'theme',
  'serverAddress',
  'selectedBranchId',
];

/** Android reports Indonesian by its former code, `in`. */
const INDONESIAN_TAG = /^(id|in)([-_]|$)/i;

/** Only the user's own choices are stored, so the rest follow their defaults. */
export const loadPreferences =
  (defaultServerAddress: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {adapters}) => {
    const entries = await Promise.all(
      PREFERENCE_NAMES.map(async name => [
        name,
        await readJsonAsync(adapters.settingsStorage, KEY_PREFIX + name),
      ]),
    );
    const languageTag = adapters.deviceLocale.getLanguageTag();
    dispatch(
      preferencesChanged({
        language: INDONESIAN_TAG.test(languageTag) ? 'id' : 'en',
        serverAddress: defaultServerAddress,
        ...Object.fromEntries(
          entries.filter(([, value]) => value !== undefined),
        ),
      }),
    );
  };

/** Applies at once. If storage is full, a change lasts until the app closes. */
export const updatePreferences =
  (changes: Partial<Preferences>): AppThunk =>
  (dispatch, _getState, {adapters, logger}) => {
    dispatch(preferencesChanged(changes));
    for (const [name, value] of Object.entries(changes)) {
      adapters.settingsStorage
        .setItem(KEY_PREFIX + name, JSON.stringify(value))
        .catch(() => logger.error('preference_write_failed', {key: name}));
    }
  };

export const switchBranch =
  (branchId: string): AppThunk =>
  dispatch => {
    dispatch(updatePreferences({selectedBranchId: branchId}));
    dispatch(publishDatabase());
    dispatch(branchSwitched());
  };
