import { type ReactNode, useState } from 'react';

import { createDeepLink } from '@/bookmarks/deepLinks';
import { BareInput } from '@/components/ui/BareInput';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SectionTitle } from '@/components/ui/SectionTitle';

import type { FakeCamera } from '../fakes/camera';
import type { FakeServices } from '../fakes/createFakeServices';
import { ChoiceControl } from './ChoiceControl';

const FRAME_INTERVAL_MS = 100;
const LABEL_VISIBLE_DURATION_MS = 5000;

const SAMPLE_VALUES = {
  one_match: 'BOILER-2',
  shared_code: 'PUMP-P101',
  unknown_code: 'VALVE-V204',
  bookmarked_link: createDeepLink({ systemId: 'plant-a', path: 'screens/boiler' }),
  other_link: createDeepLink({ systemId: 'plant-a', path: 'screens/boiler?unit=3' }),
  unknown_system: createDeepLink({ systemId: 'plant-z', path: 'screens/boiler' }),
  malformed_link: 'walkdown://open?system=plant-a',
};

function showLabel(camera: FakeCamera, value: string): void {
  const timer = setInterval(() => camera.emitFrame([{ value, format: 'qr' }]), FRAME_INTERVAL_MS);
  setTimeout(() => clearInterval(timer), LABEL_VISIBLE_DURATION_MS);
}

export function ScannerSection({ fakes: { camera, links } }: { fakes: FakeServices }): ReactNode {
  const [value, setValue] = useState(SAMPLE_VALUES.one_match);

  return (
    <>
      <SectionTitle title="Scanner and links" />
      <ChoiceControl
        label="Camera permission"
        values={['granted', 'undetermined', 'denied', 'blocked']}
        initialValue={camera.permission}
        onChange={(permission) => Object.assign(camera, { permission })}
      />
      <ChoiceControl
        label="Camera"
        values={['available', 'unavailable']}
        initialValue={camera.isAvailable ? 'available' : 'unavailable'}
        onChange={(availability) => Object.assign(camera, { isAvailable: availability === 'available' })}
      />
      <ChoiceControl
        label="Sample"
        values={Object.keys(SAMPLE_VALUES) as (keyof typeof SAMPLE_VALUES)[]}
        initialValue="one_match"
        onChange={(sampleName) => setValue(SAMPLE_VALUES[sampleName])}
      />
      <FieldFrame label="Code or link">
        <BareInput aria-label="Code or link" kind="code" value={value} onChangeText={setValue} />
      </FieldFrame>
      <Button label="Show to the camera" variant="secondary" size="compact" onPress={() => showLabel(camera, value)} />
      <Button label="Send as a deep link" variant="secondary" size="compact" onPress={() => links.emitUrl(value)} />
    </>
  );
}
