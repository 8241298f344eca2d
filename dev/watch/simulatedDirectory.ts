import type { KeyValueStore } from '@/services/keyValueStore';

/** Text files under one key prefix of a KeyValueStore. */
export class SimulatedDirectory {
  private readonly store: KeyValueStore;
  private readonly prefix: string;

  constructor(store: KeyValueStore, directoryName: string) {
    this.store = store;
    this.prefix = `${directoryName}/`;
  }

  async listFileNames(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys.flatMap((key) =>
      key.startsWith(this.prefix) ? key.slice(this.prefix.length) : [],
    );
  }

  async readFile(fileName: string): Promise<string> {
    const text = (await this.store.multiGet([this.prefix + fileName]))[0]?.[1];
    if (typeof text !== 'string') throw new Error(`${this.prefix}${fileName} does not exist`);
    return text;
  }

  writeFile(fileName: string, text: string): Promise<void> {
    return this.store.multiSet([[this.prefix + fileName, text]]);
  }

  deleteFiles(fileNames: readonly string[]): Promise<void> {
    return this.store.multiRemove(fileNames.map((fileName) => this.prefix + fileName));
  }
}
