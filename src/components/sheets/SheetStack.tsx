import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface SheetStack {
  /** The sheet that was requested last. */
  topId: string | undefined;
  /** The sheet that is on the screen, including its closing animation. */
  presentedId: string | undefined;
  setRequestedIds: Dispatch<SetStateAction<string[]>>;
  setPresentedId: Dispatch<SetStateAction<string | undefined>>;
}

const SheetStackContext = createContext<SheetStack | undefined>(undefined);

/**
 * iOS does not present a modal while a sibling modal is visible or closing, so
 * the sheets under one provider are presented one at a time.
 */
export function SheetStackProvider({children}: {children: ReactNode}) {
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  const [presentedId, setPresentedId] = useState<string>();
  const topId = requestedIds[requestedIds.length - 1];
  const stack = useMemo(
    () => ({topId, presentedId, setRequestedIds, setPresentedId}),
    [topId, presentedId],
  );
  return <SheetStackContext value={stack}>{children}</SheetStackContext>;
}

export function useSheetPresentation(visible: boolean) {
  const id = useId();
  const stack = useContext(SheetStackContext);
  if (!stack) {
    throw new Error('BottomSheet requires a SheetStackProvider ancestor.');
  }
  const {topId, presentedId, setRequestedIds, setPresentedId} = stack;

  useEffect(() => {
    if (!visible) {
      return;
    }
    setRequestedIds(ids => [...ids, id]);
    return () => setRequestedIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setRequestedIds, visible]);

  useEffect(
    () => () =>
      setPresentedId(currentId => (currentId === id ? undefined : currentId)),
    [id, setPresentedId],
  );

  return {
    isPresented: visible && topId === id && (presentedId ?? id) === id,
    markShown: () => setPresentedId(id),
    markHidden: () => setPresentedId(undefined),
  };
}
