import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 400;

/**
 * Ignores touches just after it mounts. It is for a button that appears where
 * the previous one was, and would receive the second half of a double tap.
 */
export function DoubleTapGuard({children}: {children: ReactNode}) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View>
      {children}
      {isBlocking && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
