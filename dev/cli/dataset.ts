import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEV_DATA_DIRECTORY } from './paths';

const ID_PATH = path.join(DEV_DATA_DIRECTORY, 'dataset-id');
const IMPORT_DIRECTORY = path.join(DEV_DATA_DIRECTORY, 'import');
const EXPORT_DIRECTORY = path.join(DEV_DATA_DIRECTORY, 'export');

interface Dataset {
  /** Namespaces the browser's storage, so it always belongs to the emulators' current data. */
  id: string;
  importDirectory?: string;
  exportDirectory: string;
}

/** Continues the dataset that the last run exported, or starts a new one if it exported none. */
export async function openDataset(): Promise<Dataset> {
  await mkdir(DEV_DATA_DIRECTORY, { recursive: true });
  await rm(IMPORT_DIRECTORY, { recursive: true, force: true });
  if (existsSync(EXPORT_DIRECTORY) && existsSync(ID_PATH)) {
    await rename(EXPORT_DIRECTORY, IMPORT_DIRECTORY);
    return {
      id: await readFile(ID_PATH, 'utf8'),
      importDirectory: IMPORT_DIRECTORY,
      exportDirectory: EXPORT_DIRECTORY,
    };
  }
  const id = randomUUID();
  await writeFile(ID_PATH, id);
  return { id, exportDirectory: EXPORT_DIRECTORY };
}
