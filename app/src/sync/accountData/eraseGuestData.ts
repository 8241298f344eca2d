import { INITIAL_FAVOURITES } from '@/storage/accountRecords';
import type { AccountStorage } from '@/storage/accountStorage';

/** Removes the guest's sessions, favourites, cached forecasts and unreadable records. */
export async function eraseGuestData({
  sessions,
  favourites,
  records,
}: AccountStorage): Promise<void> {
  // The tombstones make the watch remove its copies too.
  await sessions.runUpdate(() => sessions.deleteSessions(sessions.listIds(), 'deletedSession'));
  await favourites.updateState(() => INITIAL_FAVOURITES);
  await records.removeRecords(
    ['forecast/', 'pendingWorkout/', 'unreadable/'].flatMap((prefix) => records.listNames(prefix)),
  );
}
