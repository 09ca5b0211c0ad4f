import {useCallback, useState, type ComponentType} from 'react';
import type {SheetProps} from './BottomSheet';

/**
 * Returns the element to render and a stable function that opens it. Each
 * opening mounts `Sheet` anew, with an empty form and a new mutation id.
 */
export function useSheet<Props extends SheetProps>(
  Sheet: ComponentType<Props>,
) {
  type OwnProps = Omit<Props, keyof SheetProps>;
  const [opening, setOpening] = useState<{key: number; props: OwnProps}>();
  const [visible, setVisible] = useState(false);

  const openSheet = useCallback((props: OwnProps) => {
    setOpening(previous => ({key: (previous?.key ?? 0) + 1, props}));
    setVisible(true);
  }, []);

  const sheet = opening && (
    <Sheet
      key={opening.key}
      {...(opening.props as Props)}
      visible={visible}
      onClose={() => setVisible(false)}
    />
  );
  return [sheet, openSheet] as const;
}
