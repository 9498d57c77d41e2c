import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';

import type { Tone } from '@/constants/palettes';
import type { SystemStatus } from '@/store/schemas/system';

export const STATUS_APPEARANCES: Record<SystemStatus | 'testing', { tone: Tone; icon: LucideIcon }> = {
  untested: { tone: 'neutral', icon: CircleDashed },
  testing: { tone: 'accent', icon: Activity },
  reachable: { tone: 'neutral', icon: Check },
  unreachable: { tone: 'warning', icon: Unplug },
  auth_failed: { tone: 'danger', icon: KeyRound },
};
