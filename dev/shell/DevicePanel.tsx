import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import type { PermissionStatus } from '@/services/permission';
import { deviceFaults } from '../fakes/deviceFaults';
import { healthState } from '../fakes/fakeHealthStore';
import { locationState } from '../fakes/fakeLocation';
import { changePermission } from '../fakes/fakePermissionGate';

const MAX_LISTED_WORKOUT_COUNT = 20;

const PERMISSION_OPTIONS: { value: PermissionStatus; label: string }[] = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
];

export function DevicePanel(): ReactElement {
  const faults = useStore(deviceFaults);
  const location = useStore(locationState);
  const health = useStore(healthState);
  return (
    <>
      <SectionHeading title="Phone" />
      <ListGroup>
        <SwitchRow
          title="Airplane mode"
          isOn={faults.isAirplaneMode}
          onChange={(isAirplaneMode) => deviceFaults.setState({ isAirplaneMode })}
        />
        <SwitchRow
          title="Storage full"
          isOn={faults.isStorageFull}
          onChange={(isStorageFull) => deviceFaults.setState({ isStorageFull })}
        />
      </ListGroup>
      <SectionHeading title="Location permission" />
      <SegmentedControl
        label="Location permission"
        options={PERMISSION_OPTIONS}
        value={location.permission}
        onChange={(permission) => changePermission(locationState, permission)}
      />
      <SectionHeading title="Health store" />
      <SegmentedControl
        label="Health permission"
        options={PERMISSION_OPTIONS}
        value={health.permission}
        onChange={(permission) => changePermission(healthState, permission)}
      />
      <ListGroup>
        <ListRow title="Workout records" value={String(health.workouts.length)} />
        {health.workouts
          .slice(-MAX_LISTED_WORKOUT_COUNT)
          .map(({ recordId, startedAt, distanceM }) => (
            <ListRow
              key={recordId}
              title="Surfing"
              subtitle={new Date(startedAt).toLocaleString()}
              value={`${Math.round(distanceM)} m`}
            />
          ))}
      </ListGroup>
    </>
  );
}
