export {Divider} from '@rneui/themed';
export type {DateRange} from '../utils/dateRanges';
export {DateRangeSheet} from './calendar/DateRangeSheet';
export {MonthCalendar} from './calendar/MonthCalendar';
export {Button} from './controls/Button';
export {Chip, ChipRow} from './controls/Chip';
export {DoubleTapGuard} from './controls/DoubleTapGuard';
export {IconButton} from './controls/IconButton';
export {Keypad, type KeypadKey} from './controls/Keypad';
export type {Option} from './controls/option';
export {SearchField} from './controls/SearchField';
export {SegmentedControl} from './controls/SegmentedControl';
export {Touchable} from './controls/Touchable';
export {AmountRow} from './display/AmountRow';
export {AmountText} from './display/AmountText';
export {Avatar} from './display/Avatar';
export {Badge} from './display/Badge';
export {CountTile} from './display/CountTile';
export {Footnote} from './display/Footnote';
export {Icon, type IconName} from './display/Icon';
export {IconTile} from './display/IconTile';
export {MessageBubble} from './display/MessageBubble';
export {
  METHOD_ICONS,
  PAYMENT_STATE_TONES,
  STATUS_APPEARANCE,
} from './display/orderAppearance';
export {ProgressBar} from './display/ProgressBar';
export {SYNC_APPEARANCE} from './display/syncAppearance';
export {Text} from './display/Text';
export {Banner} from './feedback/Banner';
export {ConnectionBanner} from './feedback/ConnectionBanner';
export {EmptyState} from './feedback/EmptyState';
export {ErrorBanner} from './feedback/ErrorBanner';
export {ErrorState} from './feedback/ErrorState';
export {Skeleton, SkeletonList} from './feedback/Skeleton';
export {useToast} from './feedback/Toast';
export {useAnnouncement} from './feedback/useAnnouncement';
export {PickerField, SwitchField} from './forms/ChoiceFields';
export {DiscardSheet} from './forms/DiscardSheet';
export {FieldButton} from './forms/FieldButton';
export {FieldFrame} from './forms/FieldFrame';
export {FormError} from './forms/FormError';
export {Input} from './forms/Input';
export {MoneyField, NumberField} from './forms/NumericFields';
export {PasswordField} from './forms/PasswordField';
export {PickerInput} from './forms/PickerInput';
export {ServerFormScreen} from './forms/ServerFormScreen';
export {SwitchRow} from './forms/SwitchRow';
export {TextField} from './forms/TextField';
export {useDiscardGuard} from './forms/useDiscardGuard';
export {useMutationForm} from './forms/useMutationForm';
export {useServerForm} from './forms/useServerForm';
export {Card} from './layout/Card';
export {Row} from './layout/Row';
export {Screen} from './layout/Screen';
export {ScreenLayout} from './layout/ScreenLayout';
export {Section} from './layout/Section';
export {TabScreen} from './layout/TabScreen';
export {List} from './lists/List';
export {ListGroup, ListGroupItem} from './lists/ListGroup';
export {ListRow} from './lists/ListRow';
export {PagedList} from './lists/PagedList';
export {SwipeRow, type SwipeAction} from './lists/SwipeRow';
export {DueCaption} from './orders/DueCaption';
export {IntakeFields} from './orders/IntakeFields';
export {
  toDueValues,
  toIntakeDetails,
  toIntakeValues,
  type IntakeValues,
} from './orders/intakeValues';
export {OlderOrdersFooter} from './orders/OlderOrdersFooter';
export {OrderCard} from './orders/OrderCard';
export {OrderNotFound, OrderPlaceholder} from './orders/OrderPlaceholder';
export {OrderSummary} from './orders/OrderSummary';
export {ChangeDue, TenderInput, TenderOutcome} from './orders/TenderInput';
export {useMethodOptions} from './orders/useMethodOptions';
export {useRetryUpload} from './orders/useRetryUpload';
export {useTender} from './orders/useTender';
export {BagTagPaper} from './paper/BagTagPaper';
export {Paper} from './paper/Paper';
export {PaperActions} from './paper/PaperActions';
export {BranchDownloadState} from './records/BranchDownloadState';
export {SyncBadge} from './records/SyncBadge';
export {useCustomerName, useMemberName} from './records/useRecordName';
export {ActionSheet} from './sheets/ActionSheet';
export {BottomSheet, type SheetProps} from './sheets/BottomSheet';
export {
  BranchFilterSheet,
  useBranchFilterName,
} from './sheets/BranchFilterSheet';
export {ConfirmSheet} from './sheets/ConfirmSheet';
export {LanguageSheet} from './sheets/LanguageSheet';
export {OptionSheet} from './sheets/OptionSheet';
export {ServerConfirmSheet} from './sheets/ServerConfirmSheet';
export {useSheet} from './sheets/useSheet';
export {useSheetDiscardGuard} from './sheets/useSheetDiscardGuard';
