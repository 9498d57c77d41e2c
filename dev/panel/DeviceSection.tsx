import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';

import type { FakeServices } from '../fakes/createFakeServices';
import { ChoiceControl } from './ChoiceControl';

export function DeviceSection({
  fakes: { network, biometrics, secureStore, lifecycle },
}: {
  fakes: FakeServices;
}): ReactNode {
  return (
    <>
      <SectionTitle title="Device" />
      <ChoiceControl
        label="Network"
        values={['online', 'offline']}
        initialValue={network.isOnline() ? 'online' : 'offline'}
        onChange={(value) => network.setOnline(value === 'online')}
      />
      <ChoiceControl
        label="App state"
        values={['active', 'inactive', 'background']}
        initialValue={lifecycle.getState()}
        onChange={lifecycle.setState}
      />
      <ChoiceControl
        label="Fingerprint result"
        values={['success', 'failed', 'canceled', 'lockout']}
        initialValue={biometrics.promptResult}
        onChange={(promptResult) => Object.assign(biometrics, { promptResult })}
      />
      <ChoiceControl
        label="Biometrics"
        values={['available', 'not_enrolled', 'no_hardware']}
        initialValue={biometrics.availability}
        onChange={(availability) => Object.assign(biometrics, { availability })}
      />
      <Button
        label="Change enrolled fingerprints"
        variant="secondary"
        size="compact"
        onPress={secureStore.invalidateProtectedEntries}
      />
    </>
  );
}
