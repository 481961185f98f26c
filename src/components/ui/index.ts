export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Banner, OfflineBanner, RefreshFailureBanner } from './Banner';
export { Box } from './Box';
export { Button, type ButtonProps } from './Button';
export { Card, Divider, ListGroup, ListGroupItem } from './Card';
export { Chip, ChipGroup, ChipRow, RemovableChip } from './Chip';
export { CheckboxRow, RadioRow, ToggleRow } from './ChoiceRows';
export { Deferred, useIsPastFirstFrame } from './Deferred';
export { EmptyState, ErrorState } from './EmptyState';
export { ErrorText, Field, FieldRow, type FieldProps } from './Field';
export {
  FormNumberField,
  FormSegmentedField,
  FormTextField,
  useNumberBinding,
  type FormBinding,
} from './FormFields';
export { Header } from './Header';
export { Icon, IconTile, type IconComponent } from './Icon';
export { IconButton } from './IconButton';
export { Input } from './Input';
export { ListRow, type ListRowProps } from './ListRow';
export {
  formatEditableNumber,
  NumberField,
  type NumberFieldProps,
} from './NumberField';
export { createOptions, toggleValue, type Option } from './options';
export { OverlayProvider } from './OverlayProvider';
export {
  PagedList,
  PullToRefresh,
  type ListState,
  type PagedListProps,
} from './PagedList';
export { Photo } from './Photo';
export { ProgressBar } from './ProgressBar';
export { Column, Screen, ScrollScreen } from './Screen';
export { SearchField } from './SearchField';
export { Section, SectionLabel } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { SelectField } from './SelectField';
export { Sheet } from './Sheet';
export { Skeleton, SkeletonGroup, SkeletonRows } from './Skeleton';
export { Spinner } from './Spinner';
export { Tag } from './Tag';
export { Text, type Tone } from './Text';
export { TextField } from './TextField';
export { showErrorToast, showToast, showUndoToast } from './toast';
export { Touchable } from './Touchable';
export { useActionMenu, type MenuAction } from './useActionMenu';
export { useConfirm } from './useConfirm';
export { useDiscardGuard } from './useDiscardGuard';
export {
  useChangedValues,
  useFormGuard,
  useSavedForm,
  useSheetForm,
} from './useSavedForm';
export {
  setFieldErrors,
  showSubmitError,
  useSchemaForm,
} from './useSchemaForm';
