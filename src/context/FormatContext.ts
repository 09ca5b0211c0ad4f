import {createContext, useContext} from 'react';
import type {Formatter} from '../utils/formatter';

export const FormatContext = createContext<Formatter | undefined>(undefined);

/** Formats values in the user's language and the selected branch's time zone. */
export function useFormat(): Formatter {
  const formatter = useContext(FormatContext);
  if (!formatter) {
    throw new Error('useFormat requires a FormatContext ancestor.');
  }
  return formatter;
}
