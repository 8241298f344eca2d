import { beforeEach, describe, expect, it, vi } from 'vitest';
import acknowledgement from '../../../../core/test-vectors/watch/acknowledgement.json';
import context from '../../../../core/test-vectors/watch/context.json';
import { createNativeWatchLink } from './nativeWatchLink';

const { library, listeners, files } = vi.hoisted(() => {
  const listeners = new Map();
  const addListener = (event, listener) => {
    listeners.set(event, listener);
    return () => listeners.delete(event);
  };
  return {
    listeners,
    files: new Map(),
    library: {
      getIsPaired: vi.fn(),
      getIsWatchAppInstalled: vi.fn(),
      getReachability: vi.fn(),
      transferUserInfo: vi.fn(),
      updateApplicationContext: vi.fn(),
      watchEvents: { addListener },
    },
  };
});

vi.mock('react-native-watch-connectivity', () => library);
vi.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      Object.assign(this, { name, uri: `${parent.uri}/${name}` });
    }
  }
  class File extends Entry {
    text = async () => files.get(this.uri);
    delete = () => void files.delete(this.uri);
  }
  class Directory extends Entry {
    get exists() {
      return [...files.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
    }
    list() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return [...files.keys()].map((uri) => new File(this, uri.slice(this.uri.length + 1)));
    }
  }
  return { File, Directory, Paths: { document: { uri: 'Documents' } } };
});

const link = createNativeWatchLink();

beforeEach(() => {
  files.clear();
  listeners.clear();
});

describe('native watch link', () => {
  it.each([
    [false, false, false, 'notPaired'],
    [true, false, false, 'appNotInstalled'],
    [true, true, false, 'paired'],
    [true, true, true, 'reachable'],
  ])(
    'maps paired %s, installed %s and reachable %s to %s',
    async (isPaired, isInstalled, isReachable, expected) => {
      library.getIsPaired.mockResolvedValue(isPaired);
      library.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
      library.getReachability.mockResolvedValue(isReachable);
      expect(await link.getConnection()).toBe(expected);
    },
  );

  it.each([
    ['onConnectionChange', ['paired', 'installed', 'reachability']],
    ['onFileReceived', ['file-received']],
    ['onReceiveError', ['file-received-error']],
  ])('%s subscribes to and unsubscribes from %j', (method, events) => {
    const listener = vi.fn();
    const unsubscribe = link[method](listener);
    expect([...listeners]).toEqual(events.map((event) => [event, listener]));
    unsubscribe();
    expect(listeners.size).toBe(0);
  });

  it('lists no file before the library has created its directory', async () => {
    expect(await link.listFileNames()).toEqual([]);
  });

  it('lists, reads and deletes files in Documents/FilesReceived', async () => {
    files.set('Documents/FilesReceived/a.1.json', '{}');
    expect(await link.listFileNames()).toEqual(['a.1.json']);
    expect(await link.readFile('a.1.json')).toBe('{}');
    await link.deleteFile('a.1.json');
    expect(files.size).toBe(0);
  });

  it('sends the acknowledgement as user info and the context as application context', () => {
    link.sendAcknowledgement(acknowledgement);
    link.sendContext(context);
    expect(library.transferUserInfo.mock.calls).toEqual([[acknowledgement]]);
    expect(library.updateApplicationContext.mock.calls).toEqual([[context]]);
  });
});
