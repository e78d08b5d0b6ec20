export { AccountEffects } from './AccountEffects';
export { ActionSheet } from './ActionSheet';
export { ActivityLinks } from './ActivityLinks';
export { ActivityTile } from './ActivityTile';
export {
  ActivityUnavailableState,
  isActivityReadable,
} from './ActivityUnavailableState';
export { AppText } from './AppText';
export { AreaLabel } from './AreaLabel';
export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { Card } from './Card';
export { Checklist } from './Checklist';
export { ChildSwitcher } from './ChildSwitcher';
export { Chip } from './Chip';
export { ChipRow } from './ChipRow';
export { Columns } from './Columns';
export { Confirmation, ConfirmSheet } from './ConfirmSheet';
export { CopyButton } from './CopyButton';
export { DateTimeField } from './DateTimeField';
export { DraftHeader } from './DraftHeader';
export { EmptyState } from './EmptyState';
export { Field } from './Field';
export { FLOATING_BUTTON_CLEARANCE, FloatingButton } from './FloatingButton';
export { FormFrame } from './FormFrame';
export { FormScreen } from './FormScreen';
export { FormTextField } from './FormTextField';
export { HazardWarnings } from './HazardWarnings';
export { HistoryLoadingState } from './HistoryLoadingState';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { ListGroup } from './ListGroup';
export { ListRow } from './ListRow';
export { LoadErrorState } from './LoadErrorState';
export { LocalPhoto } from './LocalPhoto';
export { NoChildState } from './NoChildState';
export { Notice } from './Notice';
export { NotificationPrompt } from './NotificationPrompt';
export { ObservationAuthor } from './ObservationAuthor';
export { ObservationList } from './ObservationList';
export { ObservationPhoto } from './ObservationPhoto';
export { PhotoPlaceholder } from './PhotoPlaceholder';
export { PickerField } from './PickerField';
export { PictureTile } from './PictureTile';
export { ProgressBar } from './ProgressBar';
export { ReadOnlyNotice } from './ReadOnlyNotice';
export { SafetyNotes } from './SafetyNotes';
export { SceneScreen } from './SceneScreen';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { ScreenTitle } from './ScreenTitle';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { ShelfItemSheet } from './ShelfItemSheet';
export { Skeleton } from './Skeleton';
export { SuccessorPicker } from './SuccessorPicker';
export { SwitchRow } from './SwitchRow';
export { SyncNotices } from './SyncNotices';
export { TextField } from './TextField';
export { Thumbnail } from './Thumbnail';
export { TimeRangeFields } from './TimeRangeFields';
export {
  hideToast,
  showToast,
  ToastHost,
  useToastSuppression,
} from './ToastHost';
export { Touchable } from './Touchable';
export { UnsentChangesNotice } from './UnsentChangesNotice';
export { VirtualList } from './VirtualList';
export { WidgetPublisher } from './WidgetPublisher';
