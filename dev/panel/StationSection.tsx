import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';

import type { FakeServices } from '../fakes/createFakeServices';
import type { SampleStationKey } from '../station-simulator/sampleStations';
import { STATION_BEHAVIORS } from '../station-simulator/stationState';
import { ChoiceControl } from './ChoiceControl';
import { StationDisplayRow } from './StationDisplay';

export function StationSection({ fakes: { bluetooth } }: { fakes: FakeServices }): ReactNode {
  const [stationKey, setStationKey] = useState<SampleStationKey>('boilerHouse');
  const station = bluetooth.stations[stationKey];

  return (
    <>
      <SectionTitle title="Station displays" />
      <Card>
        {Object.entries(bluetooth.stations).map(([key, displayedStation]) => (
          <StationDisplayRow key={key} station={displayedStation} />
        ))}
      </Card>
      <ChoiceControl
        label="Station"
        values={Object.keys(bluetooth.stations) as SampleStationKey[]}
        initialValue={stationKey}
        onChange={setStationKey}
      />
      <ChoiceControl
        key={`${stationKey}.range`}
        label={`${station.name}: distance`}
        values={['in_range', 'out_of_range']}
        initialValue={station.isInRange ? 'in_range' : 'out_of_range'}
        onChange={(value) => Object.assign(station, { isInRange: value === 'in_range' })}
      />
      <ChoiceControl
        key={`${stationKey}.behavior`}
        label={`${station.name}: behavior`}
        values={STATION_BEHAVIORS}
        initialValue={station.behavior}
        onChange={(behavior) => Object.assign(station, { behavior })}
      />
      <ButtonRow>
        <Button label="Revoke links" variant="secondary" size="compact" onPress={() => station.setRegisteredKeys([])} />
        <Button
          label="Log out"
          variant="secondary"
          size="compact"
          onPress={() => station.updateDisplay({ loggedInAccountName: null })}
        />
      </ButtonRow>
      <ChoiceControl
        label="Bluetooth"
        values={['ready', 'off', 'permission_required', 'permission_denied', 'unsupported']}
        initialValue={bluetooth.state}
        onChange={bluetooth.setState}
      />
    </>
  );
}
