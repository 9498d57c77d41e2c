import type { LucideIcon } from 'lucide-react-native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogIn from 'lucide-react-native/icons/log-in';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Unplug from 'lucide-react-native/icons/unplug';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/constants/palettes';
import type { RemedyName } from '@/hooks/viewer/useViewerRemedies';
import type { ViewerError } from '@/scada/viewer/viewerDisplay';
import type { LoginNotice } from '@/scada/viewer/viewerState';

/** The first remedy is the primary one. */
type ProblemStyle = { icon: LucideIcon; tone: Tone; remedies: RemedyName[] };

export const ERROR_STYLES: Record<ViewerError, ProblemStyle> = {
  // The offline banner above these two has the Retry button.
  offline: { icon: WifiOff, tone: 'neutral', remedies: [] },
  unreachable: { icon: Unplug, tone: 'neutral', remedies: ['editSystem'] },
  certificate: { icon: ShieldAlert, tone: 'danger', remedies: ['retry', 'editSystem'] },
  crashed: { icon: MonitorX, tone: 'warning', remedies: ['retry'] },
  biometrics_canceled: { icon: LockKeyhole, tone: 'neutral', remedies: ['confirmBiometrics'] },
  biometrics_unavailable: { icon: LockKeyhole, tone: 'warning', remedies: ['confirmBiometrics', 'editSystem'] },
  password_missing: { icon: KeyRound, tone: 'warning', remedies: ['enterPassword'] },
  http_password_missing: { icon: KeyRound, tone: 'warning', remedies: ['enterPassword', 'logInByHand'] },
  http_login_required: { icon: LogIn, tone: 'accent', remedies: ['logIn', 'logInByHand'] },
  http_login_rejected: { icon: KeyRound, tone: 'danger', remedies: ['correctLogin', 'logInAgain', 'logInByHand'] },
  http_login_other_origin: { icon: Globe, tone: 'warning', remedies: ['editSystem', 'retry'] },
  no_access: { icon: ShieldBan, tone: 'warning', remedies: ['retry', 'editSystem'] },
  not_found: { icon: FileQuestionMark, tone: 'warning', remedies: ['editBookmark', 'retry'] },
  server_error: { icon: ServerCrash, tone: 'danger', remedies: ['retry'] },
};

export const LOGIN_NOTICE_STYLES: Record<LoginNotice, ProblemStyle> = {
  confirmation_required: { icon: LogIn, tone: 'accent', remedies: ['logIn'] },
  outcome_unknown: { icon: LogIn, tone: 'accent', remedies: ['logIn'] },
  input_required: { icon: PencilLine, tone: 'accent', remedies: [] },
  rejected: { icon: KeyRound, tone: 'danger', remedies: ['correctLogin', 'logInAgain'] },
  other_origin: { icon: Globe, tone: 'warning', remedies: ['editSystem'] },
  username_unavailable: { icon: UserX, tone: 'warning', remedies: ['editSystem'] },
  password_missing: { icon: KeyRound, tone: 'warning', remedies: ['enterPassword'] },
};
