import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/Banner';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Typography } from '@/components/Typography';
import { browserFiles } from '../fakes/browserFiles';
import type { Recorder } from './recorder';

type Props = { recorder: Recorder };

const SPEED_OPTIONS = [1, 10, 60, 300].map((value) => ({ value, label: `${value}×` }));
const SOURCE_OPTIONS = [
  { value: 'generated', label: 'Generated surf' },
  { value: 'track', label: 'Track CSV…' },
];

export function PlaybackControls({ recorder }: Props): ReactElement {
  const playbackSpeed = useStore(recorder.state, (state) => state.playbackSpeed);
  const trackName = useStore(recorder.state, (state) => state.trackName);
  const isRecording = useStore(recorder.state, ({ recording }) => recording !== null);
  const [error, setError] = useState<Error | null>(null);

  async function selectSource(source: string): Promise<void> {
    setError(null);
    if (source === 'generated') return recorder.state.setState({ trackName: null });
    const file = await browserFiles.pickFile();
    if (file !== null) await recorder.selectTrack(file).catch(setError);
  }

  return (
    <>
      <SectionHeading title="Playback" />
      <SegmentedControl
        label="Playback speed"
        options={SPEED_OPTIONS}
        value={playbackSpeed}
        onChange={(speed) => recorder.state.setState({ playbackSpeed: speed })}
      />
      {!isRecording && (
        <SegmentedControl
          label="Playback source"
          options={SOURCE_OPTIONS}
          value={trackName === null ? 'generated' : 'track'}
          onChange={selectSource}
        />
      )}
      {trackName !== null && (
        <Typography variant="small" color="textSecondary" isCentered>
          {trackName}
        </Typography>
      )}
      {error !== null && !isRecording && <Banner tone="danger" message={error.message} />}
    </>
  );
}
