import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

/**
 * react-native-modal reports a sheet as hidden before iOS has dismissed its view
 * controller, and iOS presents nothing else until then.
 */
const DISMISSAL_DELAY_MS = 50;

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

export function useSheetPresentation(
  visible: boolean,
  onDismissed: () => void,
) {
  const id = useId();
  const dismissalTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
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
    () => () => {
      clearTimeout(dismissalTimer.current);
      setPresentedId(currentId => (currentId === id ? undefined : currentId));
    },
    [id, setPresentedId],
  );

  return {
    isPresented: visible && topId === id && (presentedId ?? id) === id,
    handleWillShow() {
      clearTimeout(dismissalTimer.current);
      setPresentedId(id);
    },
    handleHide() {
      dismissalTimer.current = setTimeout(() => {
        setPresentedId(undefined);
        onDismissed();
      }, DISMISSAL_DELAY_MS);
    },
  };
}
