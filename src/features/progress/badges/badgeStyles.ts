import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Medal from 'lucide-react-native/icons/medal';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';

import type { BadgeCode } from '@/domain/rewards/badges';

type Gradient = readonly [string, string];

// Medals keep their colours in every theme and colour mode.
export const MEDAL_ICON_COLOR = '#18181B';
const GOLD: Gradient = ['#FDE68A', '#FBBF24'];
const ORANGE: Gradient = ['#FED7AA', '#FB923C'];
const BLUE: Gradient = ['#C7DBFF', '#7AA7FF'];
const VIOLET: Gradient = ['#DDD6FE', '#A78BFA'];
const GREEN: Gradient = ['#A7F3D0', '#34D399'];
const PINK: Gradient = ['#FBCFE8', '#F472B6'];

export const BADGE_STYLES: Record<BadgeCode, { icon: LucideIcon; gradient: Gradient }> = {
  firstSession: { icon: Sparkles, gradient: BLUE },
  finisher: { icon: Medal, gradient: GOLD },
  weekStreak: { icon: Flame, gradient: ORANGE },
  deepWorker: { icon: Brain, gradient: VIOLET },
  earlyStart: { icon: Sunrise, gradient: GOLD },
  nightOwl: { icon: MoonStar, gradient: VIOLET },
  secondWind: { icon: LifeBuoy, gradient: PINK },
  stepByStep: { icon: ListChecks, gradient: GREEN },
  challenger: { icon: Target, gradient: BLUE },
  monthStreak: { icon: CalendarCheck, gradient: ORANGE },
  hundredSessions: { icon: Crown, gradient: GOLD },
  hundredHours: { icon: Mountain, gradient: GREEN },
  winter2027: { icon: Snowflake, gradient: BLUE },
  spring2027: { icon: Flower2, gradient: PINK },
  summer2027: { icon: Sun, gradient: GOLD },
  autumn2027: { icon: Leaf, gradient: ORANGE },
};
