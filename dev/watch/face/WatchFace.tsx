import type { Position, WatchFavourite } from '@alun/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import type { AppRuntime } from '@/runtime/appRuntime';
import { fakeLocation } from '../../fakes/fakeLocation';
import type { WatchSimulator } from '../simulator';
import { createFaceLocale } from './faceLocale';
import { FaceReadout } from './FaceReadout';
import { LiveView } from './LiveView';
import { StartView } from './StartView';
import { WatchCase } from './WatchCase';

type Props = { simulator: WatchSimulator; runtime: AppRuntime };

/** Where a generated surf takes place when no spot is chosen. */
const DEFAULT_SPOT = { id: 'uluwatu', lat: -8.8153, lon: 115.0875, facingDeg: 315 };

export function WatchFace({ simulator: { recorder, queue }, runtime }: Props): ReactElement {
  const { context, sessions } = useStore(queue.state);
  const { recording, result } = useStore(recorder.state);
  const [position, setPosition] = useState<Position | null>(null);
  // Before a surf, the watch is where the phone is.
  useEffect(() => void fakeLocation.getPosition().then(setPosition), []);
  const locale = createFaceLocale(context);
  const { messages } = locale;
  const savedSession = sessions.find(({ id }) => id === result?.sessionId);

  function startRecording(favourite: WatchFavourite | null): void {
    const spot = runtime.device.catalogue
      .getState()
      .spots.find(({ id }) => id === favourite?.spotId);
    void recorder.startRecording(favourite, spot ?? DEFAULT_SPOT);
  }

  function renderView(): ReactElement {
    if (recording !== null)
      return <LiveView {...locale} recorder={recorder} recording={recording} />;
    if (savedSession === undefined) {
      return (
        <StartView
          {...locale}
          favourites={context?.favourites ?? []}
          position={position}
          onStart={startRecording}
        />
      );
    }
    const { waveCount, syncState } = savedSession;
    return (
      <>
        <Typography variant="smallStrong" isCentered>
          {result?.hasReachedLimit ? messages.limitReached : messages.saved}
        </Typography>
        <FaceReadout value={String(waveCount)} caption={messages.waves} />
        <Typography
          variant="smallStrong"
          color={syncState === 'onPhone' ? 'success' : 'warning'}
          isCentered
        >
          {messages[syncState]}
        </Typography>
        <PillButton
          label={messages.done}
          variant="secondary"
          onPress={() => recorder.state.setState({ result: null })}
        />
      </>
    );
  }

  return <WatchCase>{renderView()}</WatchCase>;
}
