import {
  DEFAULT_SETTINGS,
  SECOND_MS,
  type Clock,
  type Ride,
  type WatchFavourite,
} from '@alun/core';
import type { StoreApi } from 'zustand/vanilla';
import type { PickedFile } from '@/services/files/fileService';
import type { KeyValueStore } from '@/services/keyValueStore';
import { generateSurf, type SurfOptions } from '../samples/generatedSurf';
import { SensorPlayback } from '../samples/sensorPlayback';
import { SimulatedDirectory } from './simulatedDirectory';
import { parseTrackText, readTrackText } from './trackFile';
import type { TransferQueue } from './transferQueue';

const TICK_INTERVAL_MS = 100;
const GENERATED_WAVE_COUNT = 12;
const DEFAULT_WATER_TEMP_C = 28;
const STORED_TRACK_NAME = 'track.csv';

export interface LastWave extends Pick<Ride, 'durationS' | 'distanceM' | 'topSpeedKmh'> {
  visibleUntil: number;
}

/** The checkpoint of a recording: playing its source up to `elapsedS` restores the analyzer. */
export interface ActiveRecording {
  id: string;
  userId: string | null;
  spotId: string | null;
  /** Null when the source is the stored track CSV. */
  surf: SurfOptions | null;
  elapsedS: number;
  /** The fraction of the source that has been played. */
  progress: number;
  waveCount: number;
  hasFix: boolean;
  lastWave: LastWave | null;
}

interface RecorderState {
  playbackSpeed: number;
  /** The name of the selected track CSV; null selects the generated surf. */
  trackName: string | null;
  recording: ActiveRecording | null;
  /** The recording that just ended, until the user dismisses it. */
  result: { sessionId: string; hasReachedLimit: boolean } | null;
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  playbackSpeed: 60,
  trackName: null,
  recording: null,
  result: null,
};

/** Records one session at a time from simulated sensors. */
export class Recorder {
  readonly state: StoreApi<RecorderState>;
  private readonly queue: TransferQueue;
  private readonly directory: SimulatedDirectory;
  private readonly clock: Clock;
  private playback: SensorPlayback | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;
  private tickedAt = 0;

  constructor(
    state: StoreApi<RecorderState>,
    queue: TransferQueue,
    fileStore: KeyValueStore,
    clock: Clock,
  ) {
    this.state = state;
    this.queue = queue;
    this.directory = new SimulatedDirectory(fileStore, 'sources');
    this.clock = clock;
  }

  /** Rejects, and keeps the previous source, when `file` is not a track CSV. */
  async selectTrack(file: PickedFile): Promise<void> {
    await this.directory.writeFile(STORED_TRACK_NAME, await readTrackText(file));
    this.state.setState({ trackName: file.name, result: null });
  }

  /** `spot` is where a generated surf takes place, also when `favourite` is null. */
  async startRecording(favourite: WatchFavourite | null, spot: SurfOptions['spot']): Promise<void> {
    const { recording, trackName } = this.state.getState();
    if (recording !== null) return;
    const id = crypto.randomUUID();
    const waterTempC = favourite?.waterTempC ?? DEFAULT_WATER_TEMP_C;
    await this.playRecording({
      id,
      userId: this.queue.state.getState().context?.userId ?? null,
      spotId: favourite?.spotId ?? null,
      surf: trackName === null ? { id, spot, waveCount: GENERATED_WAVE_COUNT, waterTempC } : null,
      elapsedS: 0,
      progress: 0,
      waveCount: 0,
      hasFix: false,
      lastWave: null,
    });
  }

  /** Continues from the checkpoint, if there is one. */
  async resumeRecording(): Promise<void> {
    const { recording } = this.state.getState();
    if (recording !== null) await this.playRecording(recording);
  }

  skipToNextWave(): void {
    this.publishProgress(this.playback?.advanceToWave(this.playback.durationS) ?? null);
  }

  skipToEnd(): void {
    this.playback?.advanceToEnd();
    this.dismissLastWave();
    this.publishProgress(null);
  }

  dismissLastWave(): void {
    this.updateRecording({ lastWave: null });
  }

  async endRecording(): Promise<void> {
    const { playback } = this;
    const { recording } = this.state.getState();
    if (playback === null || recording === null) return;
    clearInterval(this.timer);
    this.playback = null;
    const { id, spotId, userId } = recording;
    const result = { sessionId: id, hasReachedLimit: playback.hasReachedLimit() };
    await this.queue.enqueueSession(
      userId,
      playback.createRecording({ id, spotId, endedAt: this.clock.getTime() }),
    );
    this.state.setState({ recording: null, result });
  }

  private async playRecording(recording: ActiveRecording): Promise<void> {
    this.playback = new SensorPlayback(
      recording.surf === null
        ? parseTrackText(await this.directory.readFile(STORED_TRACK_NAME))
        : generateSurf(recording.surf),
    );
    this.playback.advanceToEnd(recording.elapsedS);
    this.tickedAt = this.clock.getTime();
    clearInterval(this.timer);
    this.timer = setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
    this.state.setState({ recording, result: null });
  }

  private handleTick(): void {
    const { playback } = this;
    const { recording, playbackSpeed } = this.state.getState();
    if (playback === null || recording === null) return;
    const now = this.clock.getTime();
    const intervalS = (now - this.tickedAt) / SECOND_MS;
    this.tickedAt = now;
    if (now >= (recording.lastWave?.visibleUntil ?? Infinity)) this.dismissLastWave();
    // Real time applies while the card shows, since the next wave would otherwise replace it early.
    const speed = recording.lastWave === null && recording.progress < 1 ? playbackSpeed : 1;
    this.publishProgress(playback.advanceToWave(playback.elapsedS + intervalS * speed));
  }

  private publishProgress(wave: Ride | null): void {
    if (this.playback === null) return;
    const { analyzer, elapsedS, durationS } = this.playback;
    this.updateRecording({
      elapsedS,
      progress: elapsedS >= durationS ? 1 : elapsedS / durationS,
      waveCount: analyzer.getCounts().waveCount,
      hasFix: analyzer.hasFix(),
      ...(wave !== null && { lastWave: this.createLastWave(wave) }),
    });
    if (this.playback.hasReachedLimit()) void this.endRecording();
  }

  private createLastWave({ durationS, distanceM, topSpeedKmh }: Ride): LastWave {
    const { lastWaveSeconds } = this.queue.state.getState().context ?? DEFAULT_SETTINGS;
    const visibleUntil = this.clock.getTime() + lastWaveSeconds * SECOND_MS;
    return { durationS, distanceM, topSpeedKmh, visibleUntil };
  }

  private updateRecording(changes: Partial<ActiveRecording>): void {
    this.state.setState(({ recording }) => ({
      recording: recording && { ...recording, ...changes },
    }));
  }
}
