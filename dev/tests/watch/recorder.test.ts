import { BUNDLED_SPOTS, HOUR_MS } from '@alun/core';
import { describe, expect, it, vi } from 'vitest';
import { updateSettings } from '@/storage/settings';
import { buildTrack, repeatLegs } from '../../../core/test-support/syntheticTrack';
import { buildTwoWaveTrack } from '../../../core/test-support/trackFiles';
import { formatTrackCsv } from './trackCsv';
import { createWatchFixture, START_TIME } from './watchFixture';

function createPickedFile(text, byteCount = text.length) {
  const readBytes = async () => new TextEncoder().encode(text);
  return { name: 'surf.csv', byteCount, readBytes, releaseFile: () => undefined };
}

async function startTrack({ recorder }, samples) {
  await recorder.selectTrack(createPickedFile(formatTrackCsv(samples)));
  await recorder.startRecording(null, BUNDLED_SPOTS[0]);
}

async function endAndTransfer(fixture) {
  await fixture.recorder.endRecording();
  await vi.waitUntil(() => fixture.recorder.state.getState().recording === null);
  await fixture.transferSessions();
  return (await fixture.phone.readSessions())[0];
}

const getRecording = ({ recorder }) => recorder.state.getState().recording;

describe('simulated recorder', () => {
  it('ends a fast-played session at the current time', async () => {
    const fixture = await createWatchFixture();
    await fixture.recorder.startRecording(null, BUNDLED_SPOTS[0]);
    vi.advanceTimersByTime(2000);
    expect(await endAndTransfer(fixture)).toMatchObject({
      endedAt: START_TIME + 2000,
      startedAt: START_TIME + 2000 - 60 * 2000,
      spotId: BUNDLED_SPOTS[0].id,
    });
  });

  it.each([3, 5, 10, 15])(
    'shows the last wave for %i s of real time at 60× speed',
    async (lastWaveSeconds) => {
      const fixture = await createWatchFixture();
      await updateSettings(fixture.phone.storage, { lastWaveSeconds });
      await fixture.sendContext();
      await startTrack(fixture, buildTwoWaveTrack());
      fixture.recorder.skipToNextWave();
      vi.advanceTimersByTime(lastWaveSeconds * 1000 - 1);
      expect(getRecording(fixture)).toMatchObject({ waveCount: 1, lastWave: { durationS: 10 } });
      vi.advanceTimersByTime(1);
      expect(getRecording(fixture).lastWave).toBeNull();
    },
  );

  it('records time without a GPS fix', async () => {
    const fixture = await createWatchFixture();
    await startTrack(fixture, [{ timeS: 0 }, { timeS: 600 }]);
    vi.advanceTimersByTime(1000);
    expect(getRecording(fixture)).toMatchObject({ hasFix: false, elapsedS: 60 });
    const { startedAt, endedAt, waveCount } = await endAndTransfer(fixture);
    expect([endedAt - startedAt, waveCount]).toEqual([60_000, 0]);
  });

  it('resumes a track with an epoch time axis after a restart', async () => {
    const fixture = await createWatchFixture();
    await startTrack(
      fixture,
      buildTwoWaveTrack().map((sample) => ({ ...sample, timeS: sample.timeS + 1.7e9 })),
    );
    fixture.recorder.skipToNextWave();
    await fixture.restartDevices();
    await vi.advanceTimersByTimeAsync(100);
    fixture.recorder.skipToNextWave();
    expect(getRecording(fixture)).toMatchObject({ waveCount: 2, lastWave: { durationS: 15 } });
    expect(await endAndTransfer(fixture)).toMatchObject({ waveCount: 2, longestRideS: 15 });
  });

  it('ends and saves a recording at 12 hours', async () => {
    const fixture = await createWatchFixture();
    await startTrack(fixture, [...buildTwoWaveTrack(), { timeS: 13 * 3600 }]);
    fixture.recorder.skipToEnd();
    await vi.waitUntil(() => fixture.recorder.state.getState().result?.hasReachedLimit);
    const { startedAt, endedAt, waveCount } = await endAndTransfer(fixture);
    expect([endedAt - startedAt, waveCount]).toEqual([12 * HOUR_MS, 2]);
  });

  it('ends and saves a recording before it exceeds 500 rides', async () => {
    const fixture = await createWatchFixture();
    const legs = repeatLegs(520, [
      [5, 0],
      [5, 18],
      [25, 3.6, 180],
    ]);
    await startTrack(fixture, buildTrack(legs, { hasDeviceSpeed: true }));
    fixture.recorder.skipToEnd();
    await vi.waitUntil(() => fixture.recorder.state.getState().result?.hasReachedLimit);
    expect((await endAndTransfer(fixture)).waveCount).toBeOneOf([499, 500]);
  });

  it.each([
    ['header with the columns time_s, lat, lon', createPickedFile('<gpx></gpx>')],
    ['no row has a time_s value', createPickedFile('time_s,lat,lon\n')],
    ['line 2: lat value "south" is not a number', createPickedFile('time_s,lat,lon\n0,south,115')],
    ['exceeds', createPickedFile('', 30e6)],
  ])('refuses a track file with the message "%s"', async (message, file) => {
    const { recorder } = await createWatchFixture();
    await expect(recorder.selectTrack(file)).rejects.toThrow(message);
    expect(recorder.state.getState().trackName).toBeNull();
  });
});
