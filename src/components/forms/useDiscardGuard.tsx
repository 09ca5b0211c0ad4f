import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {DiscardSheet} from './DiscardSheet';

/**
 * Asks before a screen with unsaved changes is removed. Render `discardSheet`,
 * and call `allowLeave` before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({data}) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function handleDiscard() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
    discardSheet: (
      <DiscardSheet
        visible={blockedAction !== undefined}
        onClose={() => setBlockedAction(undefined)}
        onDiscard={handleDiscard}
      />
    ),
  };
}
