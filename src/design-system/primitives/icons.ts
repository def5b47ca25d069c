import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleStar from 'lucide-react-native/icons/circle-star';
import Clock from 'lucide-react-native/icons/clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Cross from 'lucide-react-native/icons/cross';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import List from 'lucide-react-native/icons/list';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Merge from 'lucide-react-native/icons/merge';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Minus from 'lucide-react-native/icons/minus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import Table from 'lucide-react-native/icons/table';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';

/** Every icon in the app, by what it means. */
export const icons = {
  add: Plus,
  addList: ListPlus,
  addPerson: UserPlus,
  archive: Archive,
  back: ChevronLeft,
  calendar: CalendarDays,
  check: Check,
  clearFilters: FunnelX,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  delete: Trash,
  down: ArrowDown,
  edit: Pencil,
  expand: ChevronDown,
  extraTime: ClockPlus,
  filters: SlidersHorizontal,
  forward: ChevronRight,
  foul: Flag,
  goal: CircleStar,
  import: Download,
  info: Info,
  language: Languages,
  injury: Cross,
  log: List,
  merge: Merge,
  message: MessageSquare,
  more: EllipsisVertical,
  notes: NotebookText,
  pause: Pause,
  penalties: Target,
  pickFile: FileUp,
  play: Play,
  privacy: ShieldCheck,
  removePerson: UserMinus,
  reopen: RotateCcw,
  restore: ArchiveRestore,
  save: Hand,
  settings: Settings,
  share: Share,
  stats: ChartColumn,
  stop: Square,
  sub: ArrowUpDown,
  subtract: Minus,
  swap: ArrowLeftRight,
  table: Table,
  teams: Users,
  timeout: Timer,
  undo: Undo2,
  up: ArrowUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof icons;
