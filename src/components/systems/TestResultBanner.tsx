import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/contexts/LocaleContext';
import type { ConnectionTestResult } from '@/scada/connectionTest';
import { getBaseUrl } from '@/scada/urls';
import type { System } from '@/store/schemas/system';
import { type ConnectionInput, hasSameConnection } from '@/store/systems';

import { describeTestResult } from './describeTestResult';
import { STATUS_APPEARANCES } from './statusAppearances';

const SUCCESS_APPEARANCE = { tone: 'success', icon: CircleCheck } as const;

type TestResultBannerProps = { system: System | undefined; connection: ConnectionInput; result: ConnectionTestResult };

export function TestResultBanner({ system, connection, result }: TestResultBannerProps): ReactNode {
  const { t } = useLocale();
  const appearance = result.status === 'reachable' ? SUCCESS_APPEARANCE : STATUS_APPEARANCES[result.status];
  const isLoginRejected = system?.loginState === 'rejected' && hasSameConnection(system, connection);

  return <Banner {...appearance} {...describeTestResult(t, result, isLoginRejected)} detail={getBaseUrl(connection)} />;
}
