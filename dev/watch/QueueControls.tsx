import { DEFAULT_SETTINGS, SECOND_MS } from '@alun/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatusTag } from '@/components/StatusTag';
import { SwitchRow } from '@/components/SwitchRow';
import { createFormatter } from '@/i18n/formatter';
import { colors } from '@/theme';
import type { WatchSimulator } from './simulator';

type Props = { simulator: WatchSimulator };

const FAULT_OPTIONS = [
  { value: 'none', label: 'Intact' },
  { value: 'truncated', label: 'Truncated' },
  { value: 'newerVersion', label: 'Newer' },
  { value: 'copyFailure', label: 'Fail' },
] as const;

const SYNC_STATE_TAGS = {
  watchOnly: { label: 'Watch only', color: colors.warning },
  onPhone: { label: 'On phone', color: colors.success },
};

const { formatDuration } = createFormatter('en', DEFAULT_SETTINGS);

export function QueueControls({ simulator: { link, queue } }: Props): ReactElement {
  const { connection, transferFault } = useStore(link.state);
  const { sessions } = useStore(queue.state);
  return (
    <>
      <SectionHeading title="Transfers" />
      <View testID="watch-queue">
        <ListGroup>
          <SwitchRow
            title="Phone in range"
            isOn={connection === 'reachable'}
            onChange={(isOn) => link.state.setState({ connection: isOn ? 'reachable' : 'paired' })}
          />
          {sessions.map(({ id, waveCount, startedAt, endedAt, syncState }) => (
            <ListRow
              key={id}
              title={`${waveCount} ${waveCount === 1 ? 'wave' : 'waves'}`}
              subtitle={formatDuration((endedAt - startedAt) / SECOND_MS)}
              accessory={<StatusTag {...SYNC_STATE_TAGS[syncState]} />}
            />
          ))}
        </ListGroup>
      </View>
      <SegmentedControl
        label="Transferred files"
        options={FAULT_OPTIONS}
        value={transferFault}
        onChange={(fault) => link.state.setState({ transferFault: fault })}
      />
    </>
  );
}
