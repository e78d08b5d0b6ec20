export { ActivityLinks } from './activities/ActivityLinks';
export { ActivityRow } from './activities/ActivityRow';
export { ActivityTile } from './activities/ActivityTile';
export { ActivityUnavailableState } from './activities/ActivityUnavailableState';
export { AreaLabel } from './activities/AreaLabel';
export { HazardWarnings } from './activities/HazardWarnings';
export { SafetyNotes } from './activities/SafetyNotes';
export { ShelfItemSheet } from './activities/ShelfItemSheet';

export { Button } from './controls/Button';
export { ButtonRow } from './controls/ButtonRow';
export { Checklist } from './controls/Checklist';
export { Chip } from './controls/Chip';
export { ChipRow } from './controls/ChipRow';
export { CopyButton } from './controls/CopyButton';
export {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from './controls/FloatingButton';
export { IconButton } from './controls/IconButton';
export { SearchField } from './controls/SearchField';
export { SegmentedControl } from './controls/SegmentedControl';
export { SwitchRow } from './controls/SwitchRow';

export { AccountEffects } from './effects/AccountEffects';
export { WidgetPublisher } from './effects/WidgetPublisher';

export { ChildSwitcher } from './family/ChildSwitcher';
export { ExportFirstButton } from './family/ExportFirstButton';
export { NoChildState } from './family/NoChildState';
export { NotificationPrompt } from './family/NotificationPrompt';
export { ReadOnlyNotice } from './family/ReadOnlyNotice';
export { SuccessorPicker } from './family/SuccessorPicker';

export { DateTimeField } from './forms/DateTimeField';
export { DraftHeader } from './forms/DraftHeader';
export { Field } from './forms/Field';
export { FormFrame } from './forms/FormFrame';
export { FormScreen } from './forms/FormScreen';
export { FormTextField } from './forms/FormTextField';
export { TextField } from './forms/TextField';
export { TimeRangeFields } from './forms/TimeRangeFields';

export { Columns } from './layout/Columns';
export { ListGroup } from './layout/ListGroup';
export { ListRow } from './layout/ListRow';
export { SceneScreen } from './layout/SceneScreen';
export { Screen } from './layout/Screen';
export { ScreenHeader } from './layout/ScreenHeader';
export { ScreenTitle } from './layout/ScreenTitle';
export { SectionHeader } from './layout/SectionHeader';
export { VirtualList } from './layout/VirtualList';

export { LocalPhoto } from './observations/LocalPhoto';
export { ObservationAuthor } from './observations/ObservationAuthor';
export { ObservationList } from './observations/ObservationList';
export { ObservationPhoto } from './observations/ObservationPhoto';
export { PhotoPlaceholder } from './observations/PhotoPlaceholder';

export { Confirmation, ConfirmSheet } from './overlays/ConfirmSheet';
export { Sheet } from './overlays/Sheet';
export {
  showToast,
  ToastHost,
  useToastSuppression,
} from './overlays/ToastHost';

export { AppText } from './primitives/AppText';
export { Avatar } from './primitives/Avatar';
export { Badge } from './primitives/Badge';
export { Card } from './primitives/Card';
export { Icon } from './primitives/Icon';
export { PictureTile } from './primitives/PictureTile';
export { ProgressBar } from './primitives/ProgressBar';
export { Thumbnail } from './primitives/Thumbnail';
export { Touchable } from './primitives/Touchable';

export { EmptyState } from './status/EmptyState';
export { HistoryLoadingState } from './status/HistoryLoadingState';
export { LoadErrorState } from './status/LoadErrorState';
export { MissingRecordState } from './status/MissingRecordState';
export { Notice } from './status/Notice';
export { Skeleton } from './status/Skeleton';
export { SyncNotices } from './status/SyncNotices';
export { UnsentChangesNotice } from './status/UnsentChangesNotice';
