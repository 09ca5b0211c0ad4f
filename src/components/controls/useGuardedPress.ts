import {NavigationContext} from '@react-navigation/native';
import {useContext, useRef, useState} from 'react';

/**
 * Prevents a double submit. A press is ignored while the promise of the
 * previous one is pending, and after that press has navigated away.
 */
export function useGuardedPress(onPress: () => unknown) {
  const navigation = useContext(NavigationContext);
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isRunning.current || isPending || navigation?.isFocused() === false) {
      return;
    }
    const result = onPress();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {handlePress, isPending};
}
