import { describe, expect, it } from 'vitest';
import { addFavourite, listFavourites } from '@/storage/favourites';
import { loadSampleData } from '../../samples/sampleData';
import { createWatchFixture, START_TIME } from './watchFixture';

const listFavouriteIds = ({ storage }) =>
  listFavourites(storage.favourites.getState()).map(({ spotId }) => spotId);

describe('sample data', () => {
  it('adds past sessions and favourites once', async () => {
    const { phone } = await createWatchFixture();
    expect([await loadSampleData(phone.storage), await loadSampleData(phone.storage)]).toEqual([
      6, 0,
    ]);
    const sessions = await phone.readSessions();
    expect(sessions.map(({ waveCount }) => waveCount)).toEqual([16, 11, 14, 9, 21, 7]);
    expect(sessions[0].endedAt).toBeLessThan(START_TIME);
    expect(listFavouriteIds(phone)).toEqual(['uluwatu', 'keramas', 'desert-point']);
  });

  it('displaces none of a free user’s older sessions or favourites', async () => {
    const { phone } = await createWatchFixture();
    await addFavourite(phone.storage, 'medewi');
    const ownIds = Array.from({ length: 8 }, (_, index) => `own-${index}`);
    for (const id of ownIds) await phone.recordSession({ id, startedAt: Date.UTC(2025, 0) });
    expect(await loadSampleData(phone.storage)).toBe(2);
    await phone.recordSession({ id: 'next', startedAt: START_TIME });
    expect(await phone.listSessionIds()).toEqual(expect.arrayContaining(ownIds));
    expect(listFavouriteIds(phone)).toEqual(['medewi', 'uluwatu', 'keramas']);
  });
});
