import {useCallback, useState} from 'react';
import type {KeypadKey} from '../../../components';
import {selectCurrentBranch} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {
  activateField,
  createLineEntry,
  findInvalidField,
  pressKey,
  toOrderLine,
  validateField,
  type EntryField,
  type LineEntry,
} from './lineEntry';
import type {LineRequest} from './useLineEditor';

interface EntryState {
  request: LineRequest;
  entry: LineEntry;
  /** Set by a submit that the active field blocked. */
  isBlocked: boolean;
}

/** The keypad's state, which starts afresh for each `request`. */
export function useLineEntry(request: LineRequest) {
  const branchId = useAppSelector(selectCurrentBranch).id;
  const createState = (): EntryState => ({
    request,
    entry: createLineEntry(request, branchId),
    isBlocked: false,
  });
  const [state, setState] = useState(createState);
  if (state.request !== request) {
    setState(createState());
  }

  const {entry, isBlocked} = state;
  const {unit} = request.service;
  const invalidField = findInvalidField(entry, unit);
  // An empty or zero text is still being typed, so it is not an error yet.
  const isErrorShown = isBlocked || Number(entry.texts[entry.activeField]) > 0;

  const handleKeyPress = useCallback((key: KeypadKey) => {
    setState(current => ({
      ...current,
      entry: pressKey(current.entry, key),
      isBlocked: false,
    }));
  }, []);

  function selectField(field: EntryField) {
    setState({request, entry: activateField(entry, field), isBlocked: false});
  }

  return {
    entry,
    line: toOrderLine(entry, request, branchId),
    error: isErrorShown ? validateField(entry, entry.activeField, unit) : null,
    /** True while a field other than the active one still needs a value. */
    hasPendingField:
      invalidField !== undefined &&
      (invalidField !== entry.activeField || entry.activeField === 'length'),
    handleKeyPress,
    selectField,
    /** Moves to the first invalid field, or shows its error if it is the active one. */
    revealInvalidField() {
      if (invalidField && invalidField !== entry.activeField) {
        selectField(invalidField);
      } else {
        setState({...state, isBlocked: true});
      }
    },
  };
}
