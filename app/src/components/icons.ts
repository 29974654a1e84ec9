import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { SuitcaseRollingIcon } from 'phosphor-react-native/src/icons/SuitcaseRolling';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';

export const ICONS = {
  add: PlusIcon,
  address: MapPinIcon,
  away: SuitcaseRollingIcon,
  back: ArrowLeftIcon,
  bell: BellIcon,
  blocked: ProhibitIcon,
  browse: CompassIcon,
  calendar: CalendarBlankIcon,
  camera: CameraIcon,
  cancelled: XCircleIcon,
  certificate: CertificateIcon,
  check: CheckIcon,
  chevron: CaretRightIcon,
  clock: ClockIcon,
  close: XIcon,
  confirmed: CheckCircleIcon,
  covers: CalendarCheckIcon,
  directions: NavigationArrowIcon,
  discipline: BarbellIcon,
  document: FileTextIcon,
  download: DownloadSimpleIcon,
  earnings: ChartBarIcon,
  edit: PencilSimpleIcon,
  filters: SlidersHorizontalIcon,
  hide: EyeSlashIcon,
  info: InfoIcon,
  language: TranslateIcon,
  mail: EnvelopeSimpleIcon,
  members: UsersIcon,
  more: DotsThreeVerticalIcon,
  offline: WifiSlashIcon,
  password: LockKeyIcon,
  person: UserIcon,
  phone: PhoneIcon,
  post: PlusCircleIcon,
  previous: CaretLeftIcon,
  privacy: ShieldCheckIcon,
  raise: TrendUpIcon,
  report: FlagIcon,
  requests: MegaphoneIcon,
  settings: GearSixIcon,
  share: ShareNetworkIcon,
  show: EyeIcon,
  signOut: SignOutIcon,
  ticked: CheckSquareIcon,
  timetable: CalendarDotsIcon,
  trash: TrashIcon,
  unticked: SquareIcon,
  up: ArrowUpIcon,
  verified: SealCheckIcon,
  warning: WarningIcon,
};

export type IconName = keyof typeof ICONS;
