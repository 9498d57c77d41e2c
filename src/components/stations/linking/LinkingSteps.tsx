import { type ReactNode, useState } from 'react';

import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import type { LinkingFlow, LinkingState } from '@/station/linkingFlow';
import type { ScanState } from '@/station/stationScanner';
import type { DeviceLink } from '@/store/schemas/deviceLink';
import type { System } from '@/store/schemas/system';

import { CodeStep } from './CodeStep';
import { CredentialsStep } from './CredentialsStep';
import { LinkingFailure } from './LinkingFailure';
import { LinkingFrame, type LinkingProgress } from './LinkingFrame';
import { LinkingSuccess } from './LinkingSuccess';
import { StationStep } from './StationStep';

export const LINKING_STEPS = ['system', 'station', 'code', 'credentials'] as const;

export type LinkingStep = (typeof LINKING_STEPS)[number];

type LinkingStepsProps = {
  flow: LinkingFlow;
  state: LinkingState;
  scanState: ScanState;
  system: System;
  replacedLink?: DeviceLink;
  getProgress: (step: LinkingStep) => LinkingProgress;
  onDone: () => void;
};

/** The steps that follow the choice of a system. */
export function LinkingSteps(props: LinkingStepsProps): ReactNode {
  const { flow, state, scanState, system, replacedLink, getProgress, onDone } = props;
  const { t } = useLocale();
  const links = useStoreValue((data) => data.deviceLinks);
  const [accountName, setAccountName] = useState(replacedLink?.accountName ?? system.username);
  const stationName = 'station' in state ? state.station.stationName : '';

  switch (state.status) {
    case 'selecting_station':
      return (
        <LinkingFrame progress={getProgress('station')}>
          <StationStep
            scanState={scanState}
            links={links}
            requiredStation={replacedLink}
            onSelect={flow.startPairing}
          />
        </LinkingFrame>
      );
    case 'pairing':
      return (
        <LinkingFrame progress={getProgress('code')}>
          <StateMessage
            icon="spinner"
            title={t('stations.connecting.title', { stationName })}
            message={t('stations.connecting.message')}
          />
        </LinkingFrame>
      );
    case 'verifying_code':
      return (
        <LinkingFrame progress={getProgress('code')}>
          <CodeStep pairing={state.station} onConfirm={flow.confirmCode} onReject={flow.rejectCode} />
        </LinkingFrame>
      );
    case 'entering_credentials':
    case 'prompting':
      return (
        <CredentialsStep
          progress={getProgress('credentials')}
          stationName={stationName}
          initialAccountName={accountName}
          isPrompting={state.status === 'prompting'}
          promptFailure={state.promptFailure}
          onSubmit={(credentials) => {
            const promptMessage = t('linking.credentials.prompt', { stationName });
            setAccountName(credentials.accountName);
            void flow.submitCredentials({ ...credentials, systemId: system.id, promptMessage });
          }}
        />
      );
    case 'linking':
      return (
        <LinkingFrame progress={getProgress('credentials')}>
          <StateMessage
            icon="spinner"
            title={t('linking.linking.title')}
            message={t('linking.linking.message', { stationName })}
          />
        </LinkingFrame>
      );
    case 'failed':
      return (
        <LinkingFrame>
          <LinkingFailure
            reason={state.reason}
            stationName={stationName}
            onRetry={() => flow.startPairing(state.station)}
            onChooseStation={replacedLink ? undefined : flow.returnToStationList}
          />
        </LinkingFrame>
      );
    case 'linked':
      return (
        <LinkingFrame>
          <LinkingSuccess link={state.link} onDone={onDone} />
        </LinkingFrame>
      );
  }
}
