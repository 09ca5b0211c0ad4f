import {useState} from 'react';
import {DiscardSheet} from '../forms/DiscardSheet';

/**
 * Asks before a sheet with typed text closes. Pass `requestClose` as the
 * sheet's `onClose`, and render `discardSheet` beside the sheet.
 */
export function useSheetDiscardGuard(isDirty: boolean, onClose: () => void) {
  const [isAsking, setIsAsking] = useState(false);

  function handleDiscard() {
    setIsAsking(false);
    onClose();
  }

  return {
    requestClose: () => (isDirty ? setIsAsking(true) : onClose()),
    discardSheet: (
      <DiscardSheet
        visible={isAsking}
        onClose={() => setIsAsking(false)}
        onDiscard={handleDiscard}
      />
    ),
  };
}
