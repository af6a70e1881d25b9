// Each icon is imported by path, because lucide's index adds every icon to the bundle.
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChartLine from "lucide-react-native/icons/chart-line";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import FileText from "lucide-react-native/icons/file-text";
import Hash from "lucide-react-native/icons/hash";
import History from "lucide-react-native/icons/history";
import House from "lucide-react-native/icons/house";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import Lock from "lucide-react-native/icons/lock";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import Store from "lucide-react-native/icons/store";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Syringe from "lucide-react-native/icons/syringe";
import Table from "lucide-react-native/icons/table";
import Trash2 from "lucide-react-native/icons/trash-2";
import Weight from "lucide-react-native/icons/weight";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";

export const ICONS = {
  add: Plus,
  alarm: AlarmClock,
  alert: CircleAlert,
  appearance: SunMoon,
  back: ChevronLeft,
  backup: Archive,
  bell: Bell,
  bellOff: BellOff,
  calendar: Calendar,
  check: Check,
  checked: CircleCheck,
  clock: Clock,
  close: X,
  delete: Trash2,
  document: FileText,
  forward: ChevronRight,
  history: List,
  home: House,
  info: Info,
  language: Languages,
  lock: Lock,
  nextYear: ChevronsRight,
  numerals: Hash,
  offline: WifiOff,
  overdue: CalendarClock,
  past: History,
  plus: Sparkles,
  previousYear: ChevronsLeft,
  privacy: ShieldCheck,
  refresh: RotateCcw,
  restore: ArchiveRestore,
  settings: Settings,
  share: Share,
  sites: PersonStanding,
  store: Store,
  syringe: Syringe,
  table: Table,
  trend: ChartLine,
  unchecked: Circle,
  weight: Weight,
  widget: LayoutGrid,
};

export type IconName = keyof typeof ICONS;

/** These point along the reading direction, so they flip in right-to-left layout. */
export const DIRECTIONAL_ICONS: IconName[] = [
  "back",
  "forward",
  "previousYear",
  "nextYear",
  "history",
];
