// Importing from the package root would add every Iconsax icon, about 4 MB, to the bundle.
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Alarm from 'iconsax-react-nativejs/dist/cjs/Alarm';
import ArrowDown2 from 'iconsax-react-nativejs/dist/cjs/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/cjs/ArrowSwapHorizontal';
import Briefcase from 'iconsax-react-nativejs/dist/cjs/Briefcase';
import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import CalendarRemove from 'iconsax-react-nativejs/dist/cjs/CalendarRemove';
import CalendarTick from 'iconsax-react-nativejs/dist/cjs/CalendarTick';
import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import CameraSlash from 'iconsax-react-nativejs/dist/cjs/CameraSlash';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import Coin1 from 'iconsax-react-nativejs/dist/cjs/Coin1';
import Copy from 'iconsax-react-nativejs/dist/cjs/Copy';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import ExportSquare from 'iconsax-react-nativejs/dist/cjs/ExportSquare';
import FingerScan from 'iconsax-react-nativejs/dist/cjs/FingerScan';
import Flag from 'iconsax-react-nativejs/dist/cjs/Flag';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import Forbidden2 from 'iconsax-react-nativejs/dist/cjs/Forbidden2';
import Gift from 'iconsax-react-nativejs/dist/cjs/Gift';
import Global from 'iconsax-react-nativejs/dist/cjs/Global';
import Heart from 'iconsax-react-nativejs/dist/cjs/Heart';
import Home2 from 'iconsax-react-nativejs/dist/cjs/Home2';
import House from 'iconsax-react-nativejs/dist/cjs/House';
import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import LogoutCurve from 'iconsax-react-nativejs/dist/cjs/LogoutCurve';
import MagicStar from 'iconsax-react-nativejs/dist/cjs/MagicStar';
import Message from 'iconsax-react-nativejs/dist/cjs/Message';
import MessageQuestion from 'iconsax-react-nativejs/dist/cjs/MessageQuestion';
import Messages2 from 'iconsax-react-nativejs/dist/cjs/Messages2';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import Note1 from 'iconsax-react-nativejs/dist/cjs/Note1';
import Notification from 'iconsax-react-nativejs/dist/cjs/Notification';
import NotificationBing from 'iconsax-react-nativejs/dist/cjs/NotificationBing';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import Personalcard from 'iconsax-react-nativejs/dist/cjs/Personalcard';
import Profile2User from 'iconsax-react-nativejs/dist/cjs/Profile2User';
import Refresh2 from 'iconsax-react-nativejs/dist/cjs/Refresh2';
import RotateLeft from 'iconsax-react-nativejs/dist/cjs/RotateLeft';
import Scan from 'iconsax-react-nativejs/dist/cjs/Scan';
import ScanBarcode from 'iconsax-react-nativejs/dist/cjs/ScanBarcode';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import Setting2 from 'iconsax-react-nativejs/dist/cjs/Setting2';
import Setting4 from 'iconsax-react-nativejs/dist/cjs/Setting4';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import Sort from 'iconsax-react-nativejs/dist/cjs/Sort';
import Star1 from 'iconsax-react-nativejs/dist/cjs/Star1';
import Teacher from 'iconsax-react-nativejs/dist/cjs/Teacher';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Ticket from 'iconsax-react-nativejs/dist/cjs/Ticket';
import Timer from 'iconsax-react-nativejs/dist/cjs/Timer';
import Translate from 'iconsax-react-nativejs/dist/cjs/Translate';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import Unlock from 'iconsax-react-nativejs/dist/cjs/Unlock';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import UserRemove from 'iconsax-react-nativejs/dist/cjs/UserRemove';
import UserTick from 'iconsax-react-nativejs/dist/cjs/UserTick';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';

export const ICONS = {
  add: Add,
  addressBook: Personalcard,
  alarm: Alarm,
  back: ArrowLeft2,
  bell: Notification,
  bellRing: NotificationBing,
  block: Forbidden2,
  briefcase: Briefcase,
  buildings: Buildings,
  calendar: Calendar,
  calendarAdd: CalendarAdd,
  calendarRemove: CalendarRemove,
  calendarTick: CalendarTick,
  camera: Camera,
  cameraOff: CameraSlash,
  check: TickCircle,
  chevronDown: ArrowDown2,
  chevronRight: ArrowRight2,
  clock: Clock,
  closeCircle: CloseCircle,
  coin: Coin1,
  copy: Copy,
  document: DocumentText,
  edit: Edit2,
  exit: LogoutCurve,
  externalLink: ExportSquare,
  filter: Setting4,
  flag: Flag,
  gift: Gift,
  globe: Global,
  heart: Heart,
  home: Home2,
  hourglass: Timer,
  house: House,
  info: InfoCircle,
  key: Key,
  language: Translate,
  location: Location,
  lock: Lock,
  mail: Sms,
  message: Message,
  messages: Messages2,
  more: More,
  note: Note1,
  offline: CloudCross,
  passkey: FingerScan,
  people: People,
  qrCode: ScanBarcode,
  question: MessageQuestion,
  refresh: Refresh2,
  scan: Scan,
  search: SearchNormal1,
  send: Send2,
  seminar: Teacher,
  settings: Setting2,
  shield: ShieldTick,
  sort: Sort,
  sparkle: MagicStar,
  star: Star1,
  swap: ArrowSwapHorizontal,
  ticket: Ticket,
  torch: Flash,
  trash: Trash,
  undo: RotateLeft,
  unlock: Unlock,
  user: User,
  users: Profile2User,
  userRemove: UserRemove,
  userTick: UserTick,
  warning: Warning2,
};

export type IconName = keyof typeof ICONS;
