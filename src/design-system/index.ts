export { Button } from './components/Button';
export { Card, ListCard, ListCardSlice } from './components/Card';
export { CardList } from './components/CardList';
export { Chip, ChipFace } from './components/Chip';
export { ComboField } from './components/ComboField';
export type { Suggestions } from './components/ComboField';
export { EmptyState } from './components/EmptyState';
export { Field, FieldError } from './components/Field';
export { FormPane } from './components/FormPane';
export { Header } from './components/Header';
export { IconButton } from './components/IconButton';
export { Key } from './components/Key';
export { LinkButton } from './components/LinkButton';
export { ListRow } from './components/ListRow';
export {
  optionsFrom,
  Picker,
  PickerChip,
  PickerField,
} from './components/Picker';
export { Screen } from './components/Screen';
export { Heading, Section } from './components/Section';
export { Segments } from './components/Segments';
export { Tag } from './components/Tag';
export { TextField } from './components/TextField';
export type { TextFieldProps } from './components/TextField';
export { TickBox } from './components/TickBox';
export { Toggle } from './components/Toggle';
export { useBlockStyles } from './components/tones';

export { ask, askToDiscard, tell } from './overlays/confirmation';
export { FormModal } from './overlays/FormModal';
export { Menu } from './overlays/Menu';
export { OverlayHost } from './overlays/OverlayHost';
export { Sheet } from './overlays/Sheet';

export { showError, showToast, showToastsOn } from './overlays/toast';
export { ToastSpot } from './overlays/ToastView';
export { useIsOverlayOpen, useOverlay } from './overlays/useOverlay';

export { DateField } from './pickers/DateField';

export { forgetTap } from './primitives/doubleTap';
export { Icon } from './primitives/Icon';
export type { IconName } from './primitives/icons';
export { Row, Stack } from './primitives/Stack';
export { Text } from './primitives/Text';
export { Touchable } from './primitives/Touchable';
export type { ViewRef } from './primitives/Touchable';
export { useSize } from './primitives/useSize';

export { BenchTile, OpenSeat } from './sports/BenchTile';
export { Court } from './sports/Court';
export { Crest } from './sports/Crest';
export {
  CaptainTag,
  CardMark,
  GuestTag,
  positionCode,
  PositionTag,
  ShirtMarks,
} from './sports/marks';
export type { CardColour, Deeds } from './sports/marks';
export { EmptyToken, PlayerToken } from './sports/PlayerToken';
export { RomboMark } from './sports/RomboMark';
export { ScoreSlab } from './sports/ScoreSlab';
export { Slab } from './sports/Slab';

export { inkFrame, makeStyles, useTheme } from './themes/theme';
export { ThemeProvider } from './themes/ThemeProvider';
export { useClearHeight, useLayout } from './themes/useLayout';

export type { ColorRole } from './tokens/colors';
export { radius, size, space } from './tokens/measures';
export { spring } from './tokens/motion';
export { fonts } from './tokens/typography';
