import { readFile } from 'node:fs/promises';
import { readArchive } from '../../dev/tests/accountData/exportReader';

export async function downloadExport(app, buttonName = 'Export my data') {
  const download = app.page.waitForEvent('download');
  await app.getButton(buttonName).click();
  return readArchive(await readFile(await (await download).path()));
}

/** Returns every key and text of the phone's KeyValueStore. */
export function readPhoneEntries({ page }) {
  return page.evaluate(async () => {
    const store = window.alunDev.runtime.services.keyValueStore;
    return store.multiGet(await store.getAllKeys());
  });
}

export const openCategory = (app, title) =>
  app.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
