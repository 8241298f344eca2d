import { readFileSync } from 'node:fs';
import { DATA_CATEGORIES, DAY_MS } from '@alun/core';
import { expect, it } from 'vitest';
import { addFavourite } from '@/storage/favourites';
import { correctRide, updateReview } from '@/storage/sessions/editSession';
import { eraseGuestData } from '@/sync/accountData/eraseGuestData';
import { createTestPhone } from '../support/testPhone';
import { MARKUP_NOTE, readArchive } from './exportReader';
import { createMemoryFiles, exportPhoneData } from './phoneExport';

/** 06:00 in Bali. */
const STARTED_AT = Date.parse('2025-05-31T22:00Z');

/** An offline guest with a reviewed session, an unedited session and a favourite. */
async function createGuestPhone() {
  const clock = { getTime: () => STARTED_AT + 2 * DAY_MS };
  const phone = await createTestPhone({ clock, transport: null, isOnline: false });
  await phone.recordSession({ id: 'reviewed', startedAt: STARTED_AT, strokeCount: 2 });
  await phone.recordSession({ id: 'unedited', startedAt: STARTED_AT + DAY_MS, strokeCount: null });
  await updateReview(phone.storage, 'reviewed', { rating: 4, note: MARKUP_NOTE });
  await correctRide(phone.storage, 'reviewed', 1, false);
  await addFavourite(phone.storage, 'keramas');
  return phone;
}

it.each([
  [
    'the committed version 1 sample',
    () => readArchive(readFileSync(new URL('fixtures/export-v1.zip', import.meta.url))),
  ],
  ['an offline guest’s export', async () => exportPhoneData(await createGuestPhone())],
])('opens %s', async (_name, openArchive) => {
  const archive = await openArchive();
  expect(Object.keys(archive.texts).sort()).toEqual(
    [
      'manifest.json',
      ...DATA_CATEGORIES.map((category) => `${category}.json`),
      'health/2025-06-01_0600_reviewed.json',
      'health/2025-06-02_0600_unedited.json',
      'location/2025-06-01_0600_reviewed.gpx',
      'location/2025-06-02_0600_unedited.gpx',
    ].sort(),
  );
  expect(archive.manifest).toMatchObject({
    format: 'alun-export',
    schemaVersion: 1,
    exportedAt: '2025-06-02T22:00:00.000Z',
    scope: 'complete',
    sessionCount: 2,
  });
  expect(archive.readSessions('userContent')).toMatchObject([
    {
      id: 'reviewed',
      rating: 4,
      note: MARKUP_NOTE,
      updatedAt: '2025-06-02T22:00:00.000Z',
      corrections: [{ rideIndex: 1, isWave: false }],
    },
    { id: 'unedited', rating: null, note: null, updatedAt: null },
  ]);
  expect(archive.readSessions('health')[0]).toMatchObject({
    startedAt: '2025-05-31T22:00:00.000Z',
    waveCount: 1,
    topSpeedKmh: 18,
  });
  expect(archive.readSessions('location')[0]).toMatchObject({ spotName: 'Uluwatu' });
  expect(archive.texts['health.json']).not.toMatch(/Uluwatu|glassy/);
  expect(archive.texts['userContent.json']).toContain('keramas');
  expect(archive.readMeasurements('reviewed')).toMatchObject({
    rides: [{ startS: 80, durationS: 10 }, { startS: 160 }],
    strokes: [
      { timeS: 0, distanceM: 1.5 },
      { timeS: 1, distanceM: 1.5 },
    ],
  });
  expect(archive.readMeasurements('unedited').strokes).toBeNull();
  const gpx = archive.readGpx('reviewed');
  expect(gpx).toMatchObject({ description: MARKUP_NOTE, trackCount: 2, points: { length: 22 } });
  expect(gpx.points[0]).toEqual({
    lat: -8.8135,
    lon: 115.0845,
    time: '2025-05-31T22:01:20.000Z',
    speedMps: 5,
  });
});

it('keeps a control character in the JSON and replaces it in the GPX', async () => {
  const phone = await createGuestPhone();
  await updateReview(phone.storage, 'reviewed', { note: 'a\u0000b\ud83c' });
  const archive = await exportPhoneData(phone);
  expect(archive.readSessions('userContent')[0].note).toBe('a\u0000b\ud83c');
  expect(archive.readGpx('reviewed').description).toBe('a\uFFFDb\uFFFD');
});

it('exports unreadable and unknown records as stored, beside the readable ones', async () => {
  const phone = await createGuestPhone();
  const { entries } = phone.store;
  const summaryKey = [...entries.keys()].find((key) => /\/session\/.*unedited/.test(key));
  entries.set(summaryKey, '{"truncated');
  entries.set('alun/guest/sessionDetails/reviewed', '{"schemaVersion":2}');
  entries.set('alun/guest/unreadable/0/settings', 'quarantined');
  entries.set('alun/guest/boards', '{"schemaVersion":1,"value":["fish"]}');
  await phone.restartApp();
  const archive = await exportPhoneData(phone);
  const rawTexts = Object.entries(archive.texts).flatMap(([path, text]) =>
    path.startsWith('unreadable/') ? text : [],
  );
  expect(new Set(rawTexts)).toEqual(
    new Set(['{"truncated', '{"schemaVersion":2}', 'quarantined', '["fish"]']),
  );
  expect(archive.manifest).toMatchObject({
    sessionCount: 1,
    sessionIdsWithoutDetails: ['reviewed'],
    unreadableRecordCount: 4,
  });
});

it('discards the file once and shares nothing when cancelled', async () => {
  const files = createMemoryFiles();
  const controller = new AbortController();
  const options = { files, signal: controller.signal, onProgress: () => controller.abort() };
  await expect(exportPhoneData(await createGuestPhone(), options)).rejects.toThrow('aborted');
  expect(files.events).toEqual(['discarded']);
});

it('reports full storage and discards the partial file', async () => {
  const files = createMemoryFiles(() => {
    if (files.chunks.length > 4) throw new Error('ENOSPC');
  });
  await expect(exportPhoneData(await createGuestPhone(), { files })).rejects.toMatchObject({
    reason: 'storageWriteFailed',
  });
  expect(files.events).toEqual(['discarded']);
});

it('leaves no track, note or favourite on the phone after the guest’s data is erased', async () => {
  const phone = await createGuestPhone();
  await eraseGuestData(phone.storage);
  expect(await phone.readSessions()).toEqual([]);
  expect(JSON.stringify([...phone.store.entries])).not.toMatch(/uluwatu|keramas|glassy|rides/);
});
