import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

/** `selectedIds` is `undefined` outside selection mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;

  const startSelection = useCallback(() => setSelectedIds(new Set()), []);
  const endSelection = useCallback(() => setSelectedIds(undefined), []);
  const toggleSelection = useCallback((id: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      return ids;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          endSelection();
          return true;
        },
      );
      return () => subscription.remove();
    }, [endSelection, isSelecting]),
  );

  return {
    selectedIds,
    setSelectedIds,
    startSelection,
    endSelection,
    toggleSelection,
  };
}
