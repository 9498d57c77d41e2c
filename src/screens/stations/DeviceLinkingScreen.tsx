import { type ReactNode, useState } from 'react';

import { LinkingFrame, type LinkingProgress } from '@/components/stations/linking/LinkingFrame';
import { LINKING_STEPS, type LinkingStep, LinkingSteps } from '@/components/stations/linking/LinkingSteps';
import { SystemStep } from '@/components/stations/linking/SystemStep';
import { PrerequisiteMessage } from '@/components/stations/PrerequisiteMessage';
import { useStore, useStoreValue } from '@/contexts/StoreContext';
import { useBiometricsNotice } from '@/hooks/stations/useBiometricsNotice';
import { useBluetoothNotice } from '@/hooks/stations/useBluetoothNotice';
import { useLinkingFlow } from '@/hooks/stations/useLinkingFlow';
import { useStationScan } from '@/hooks/stations/useStationScan';
import type { StackRouteProps } from '@/navigation/routes';
import { findRecord } from '@/utils/records';

export function DeviceLinkingScreen({ navigation, route }: StackRouteProps<'DeviceLinking'>): ReactNode {
  const store = useStore();
  const systems = useStoreValue((data) => data.systems);
  // The flow can remove the replaced record, so it is read once.
  const [replacedLink] = useState(() => findRecord(store.getData().deviceLinks, route.params.linkId));
  const [selectedSystemId, setSelectedSystemId] = useState<string>();
  const { flow, state } = useLinkingFlow();
  const scanState = useStationScan(systems.length > 0);
  const bluetoothNotice = useBluetoothNotice(scanState.problem);
  const biometricsNotice = useBiometricsNotice();

  const notice = biometricsNotice ?? bluetoothNotice;
  const impliedSystem = systems.length === 1 ? systems[0] : findRecord(systems, replacedLink?.systemId);
  const system = impliedSystem ?? findRecord(systems, selectedSystemId);

  function getProgress(currentStep: LinkingStep): LinkingProgress {
    const steps = LINKING_STEPS.filter((step) => step !== 'system' || !impliedSystem);
    return { stepNumber: steps.indexOf(currentStep) + 1, stepCount: steps.length };
  }

  function closeScreen(): void {
    navigation.popTo('Tabs');
  }

  // During a pairing, a missing prerequisite ends the step that needs it, so that no input is hidden or lost.
  if (notice && (state.status === 'selecting_station' || state.status === 'failed')) {
    return (
      <LinkingFrame>
        <PrerequisiteMessage notice={notice} onCancel={closeScreen} />
      </LinkingFrame>
    );
  }

  if (!system) {
    return (
      <LinkingFrame progress={systems.length > 0 ? getProgress('system') : undefined}>
        <SystemStep
          systems={systems}
          onSelect={setSelectedSystemId}
          onAddSystem={() => navigation.navigate('SystemEditor', {})}
        />
      </LinkingFrame>
    );
  }

  return (
    <LinkingSteps
      flow={flow}
      state={state}
      scanState={scanState}
      system={system}
      replacedLink={replacedLink}
      getProgress={getProgress}
      onDone={closeScreen}
    />
  );
}
