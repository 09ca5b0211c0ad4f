import {useRef} from 'react';
import type {IconName} from '../display/Icon';
import {ListRow} from '../lists/ListRow';
import {BottomSheet, type SheetProps} from './BottomSheet';

interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** Called after the sheet has closed. */
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  title: string;
  /** `false` entries are skipped, for conditional actions. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({actions, ...sheetProps}: ActionSheetProps) {
  const selectedAction = useRef<SheetAction>(undefined);

  function handleSelect(action: SheetAction) {
    selectedAction.current = action;
    sheetProps.onClose();
  }

  function handleClosed() {
    selectedAction.current?.onPress();
    selectedAction.current = undefined;
  }

  return (
    <BottomSheet {...sheetProps} padded={false} onClosed={handleClosed}>
      {actions.map(
        action =>
          action && (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.destructive ? 'dangerText' : 'text'}
              subtitle={action.description}
              icon={action.icon}
              tone={action.destructive ? 'danger' : 'primary'}
              disabled={action.disabled}
              trailing={null}
              onPress={() => handleSelect(action)}
            />
          ),
      )}
    </BottomSheet>
  );
}
