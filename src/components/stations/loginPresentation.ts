import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Unlink from 'lucide-react-native/icons/unlink';

import type { Tone } from '@/constants/palettes';
import type { BiometricKind } from '@/services/Biometrics';
import { type LoginState, MAX_FAILED_ATTEMPT_COUNT } from '@/station/loginFlow';
import type { DeviceLink } from '@/store/schemas/deviceLink';
import type { Translate } from '@/translations/createTranslator';

type LoginPresentation = {
  icon: LucideIcon | 'spinner' | 'biometrics';
  tone: Tone;
  primaryAction?: 'done' | 'retry' | 'relink';
  secondaryAction?: 'cancel' | 'close';
};

export const LOGIN_PRESENTATIONS: Record<LoginState['status'], LoginPresentation> = {
  connecting: { icon: 'spinner', tone: 'accent', secondaryAction: 'cancel' },
  prompting: { icon: 'biometrics', tone: 'accent', secondaryAction: 'cancel' },
  // An assertion that was sent cannot be canceled.
  sending: { icon: 'spinner', tone: 'accent', secondaryAction: 'close' },
  success: { icon: Check, tone: 'success', primaryAction: 'done' },
  prompt_failed: { icon: 'biometrics', tone: 'warning', primaryAction: 'retry', secondaryAction: 'cancel' },
  keyboard_fallback: { icon: Keyboard, tone: 'warning', primaryAction: 'done' },
  denied: { icon: Ban, tone: 'danger', primaryAction: 'done' },
  revoked: { icon: Unlink, tone: 'danger', primaryAction: 'relink', secondaryAction: 'close' },
  key_invalidated: { icon: Unlink, tone: 'warning', primaryAction: 'relink', secondaryAction: 'close' },
  unreachable: { icon: MonitorOff, tone: 'warning', primaryAction: 'retry', secondaryAction: 'cancel' },
  unconfirmed: { icon: ClockAlert, tone: 'warning', primaryAction: 'retry', secondaryAction: 'close' },
};

type TextContext = { t: Translate; link: DeviceLink; biometricKind: BiometricKind };

export function getLoginTexts(
  state: LoginState,
  { t, link: { stationName, accountName }, biometricKind }: TextContext,
): { title: string; message: string } {
  const values = { stationName, accountName, maxCount: MAX_FAILED_ATTEMPT_COUNT };

  switch (state.status) {
    case 'connecting':
      return { title: t('stations.connecting.title', values), message: t('stations.connecting.message') };
    case 'prompting':
      return { title: t(`stationLogin.prompting.title.${biometricKind}`), message: t('stations.logInLabel', values) };
    case 'prompt_failed': {
      const count = MAX_FAILED_ATTEMPT_COUNT - state.failedAttemptCount;
      return {
        title: t(`stationLogin.prompt_failed.title.${biometricKind}`),
        message: t('stationLogin.prompt_failed.message', { count }),
      };
    }
    case 'keyboard_fallback':
      return {
        title: t('stationLogin.keyboard_fallback.title'),
        message: t(`stationLogin.keyboard_fallback.${state.reason}.${biometricKind}`, values),
      };
    case 'key_invalidated':
      return {
        title: t('stationLogin.key_invalidated.title'),
        message: t(`stationLogin.key_invalidated.message.${biometricKind}`, values),
      };
    default:
      return {
        title: t(`stationLogin.${state.status}.title`),
        message: t(`stationLogin.${state.status}.message`, values),
      };
  }
}
