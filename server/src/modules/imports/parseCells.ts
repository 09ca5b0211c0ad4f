import {validateName} from '@kilau/domain';
import {RowError} from './rowError';

export function parseName(text: string): string {
  const name = text.replace(/[^\S ]+/g, ' ');
  const error = validateName(name);
  if (error) {
    const code = error.code === 'required' ? 'name_missing' : 'name_too_long';
    throw new RowError(code, name);
  }
  return name;
}

/** Returns `null` for an empty cell. */
export function parseYesNo(text: string): boolean | null {
  if (/^(yes|ya|iya|y|true|1|aktif|active)$/i.test(text)) {
    return true;
  }
  if (/^(no|tidak|tdk|n|false|0|non-?aktif|inactive)$/i.test(text)) {
    return false;
  }
  if (text !== '') {
    throw new RowError('invalid_yes_no', text);
  }
  return null;
}
