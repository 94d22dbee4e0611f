import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconClipboardList from '@tabler/icons-react-native/IconClipboardList';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconFileDownload from '@tabler/icons-react-native/IconFileDownload';
import IconGift from '@tabler/icons-react-native/IconGift';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconMail from '@tabler/icons-react-native/IconMail';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import IconQuestionMark from '@tabler/icons-react-native/IconQuestionMark';
import IconRestore from '@tabler/icons-react-native/IconRestore';
import IconSend from '@tabler/icons-react-native/IconSend';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconShoppingCart from '@tabler/icons-react-native/IconShoppingCart';
import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import IconStar from '@tabler/icons-react-native/IconStar';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import IconWallet from '@tabler/icons-react-native/IconWallet';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';

import { type Tone, useColours } from '@/theme/colours';

const GLYPHS = {
  add: IconPlus,
  archive: IconArchive,
  back: IconChevronLeft,
  bell: IconBellRinging,
  budget: IconWallet,
  calendar: IconCalendar,
  cart: IconShoppingCart,
  check: IconCheck,
  checklist: IconListCheck,
  chosen: IconCircleCheck,
  clock: IconClock,
  close: IconX,
  copy: IconCopy,
  delete: IconTrash,
  edit: IconPencil,
  export: IconFileDownload,
  forward: IconChevronRight,
  gift: IconGift,
  guests: IconUsers,
  hub: IconLayoutGrid,
  idea: IconBulb,
  info: IconInfoCircle,
  lock: IconLock,
  look: IconEye,
  mail: IconMail,
  maybe: IconQuestionMark,
  minus: IconMinus,
  paste: IconClipboardList,
  phone: IconPhone,
  photo: IconPhoto,
  print: IconPrinter,
  reset: IconRestore,
  send: IconSend,
  settings: IconSettings,
  sparkles: IconSparkles,
  star: IconStar,
  swap: IconArrowsExchange,
  warning: IconAlertTriangle,
};

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; size?: number; tone?: Tone };

export function Icon({ name, size = 22, tone = 'ink' }: Props): ReactElement {
  const Glyph = GLYPHS[name];
  return <Glyph size={size} color={useColours()[tone]} />;
}
