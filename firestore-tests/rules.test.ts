import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getPorts, LOOPBACK_HOST, readBasePort } from '../dev/ports';

const SETTINGS_PATH = 'users/owner/settings/preferences';
const SETTINGS = {
  schemaVersion: 1,
  heightUnit: 'm',
  speedUnit: 'kmh',
  tempUnit: 'c',
  lastWaveSeconds: 5,
  healthSync: true,
  updatedAt: 1,
};
const ACTORS = ['owner', 'other', 'signedOut'];

/** The operations that each actor may perform on each path. Everything else must be denied. */
const ALLOWED_OPERATIONS = {
  'spots/uluwatu': { owner: ['get', 'list'], other: ['get', 'list'], signedOut: ['get', 'list'] },
  'users/owner': { owner: ['get'] },
  'users/owner/favourites/list': { owner: ['get', 'list'] },
  [SETTINGS_PATH]: { owner: ['create', 'get', 'update', 'delete'] },
  'users/owner/settings/other': {},
  'users/owner/sessions/a': {},
  'users/owner/sessionDetails/a': {},
  'users/owner/sync/state': {},
  'users/owner/passkeys/a': {},
  'forecasts/uluwatu': {},
  'forecastOverrides/a': {},
  'mapSummaries/a': {},
  'catalogues/a': {},
  'users/owner/signIn/ownership': {},
  'purchases/a': {},
  'signInCodes/a': {},
  'passkeyChallenges/a': {},
  'rateLimits/a': {},
  'accountDeletions/a': {},
  'unknownCollection/a': {},
};

let environment;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-alun-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: getPorts(readBasePort()).firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.clearFirestore();
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    other: environment.authenticatedContext('other').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled((context) => {
    const reference = context.firestore().doc(path);
    return data === null ? reference.delete() : reference.set(data);
  });
}

function isAllowed(request) {
  return request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
}

async function findAllowedOperations(client, path) {
  const reference = client.doc(path);
  await writeAsServer(path, null);
  const create = await isAllowed(reference.set(SETTINGS));
  await writeAsServer(path, SETTINGS);
  const results = {
    create,
    get: await isAllowed(reference.get({ source: 'server' })),
    list: await isAllowed(reference.parent.get({ source: 'server' })),
    update: await isAllowed(reference.update({ heightUnit: 'ft' })),
    delete: await isAllowed(reference.delete()),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

describe.each(Object.keys(ALLOWED_OPERATIONS))('%s', (path) => {
  it.each(ACTORS)('allows %s only its listed operations', async (actor) => {
    expect(await findAllowedOperations(clients[actor], path)).toEqual(
      ALLOWED_OPERATIONS[path][actor] ?? [],
    );
  });
});

describe.each([{ plan: 'pro' }, { planExpiresAt: 9e12 }, { role: 'admin' }])(
  'the server-only field %j',
  (field) => {
    it.each(['users/owner', SETTINGS_PATH])(
      'cannot be written to %s by create, update or delete-then-create',
      async (path) => {
        const reference = clients.owner.doc(path);
        const document = { ...SETTINGS, ...field };
        await writeAsServer(path, null);
        expect(await isAllowed(reference.set(document))).toBe(false);
        await writeAsServer(path, SETTINGS);
        expect(await isAllowed(reference.update(field))).toBe(false);
        expect(await isAllowed(reference.set(field, { merge: true }))).toBe(false);
        expect(
          await isAllowed(
            clients.owner.batch().delete(reference).set(reference, document).commit(),
          ),
        ).toBe(false);
        expect(await isAllowed(reference.delete().then(() => reference.set(document)))).toBe(false);
      },
    );
  },
);

describe('settings', () => {
  it.each([
    { heightUnit: 'yd' },
    { speedUnit: 'mph' },
    { tempUnit: 'k' },
    { lastWaveSeconds: 7 },
    { healthSync: 'yes' },
    { schemaVersion: 2 },
    { updatedAt: 9e12 },
  ])('refuses %j', async (change) => {
    expect(await isAllowed(clients.owner.doc(SETTINGS_PATH).set({ ...SETTINGS, ...change }))).toBe(
      false,
    );
  });

  it('refuses a write with the still valid token of a deleted account', async () => {
    const reference = environment
      .authenticatedContext('deleted')
      .firestore()
      .doc('users/deleted/settings/preferences');
    expect(await isAllowed(reference.set(SETTINGS))).toBe(true);
    await writeAsServer(
      `accountDeletions/${createHash('sha256').update('deleted').digest('hex')}`,
      {},
    );
    expect(await isAllowed(reference.set({ ...SETTINGS, updatedAt: 2 }))).toBe(false);
  });
});

it.each(['sessions', 'favourites', 'settings'])(
  'denies a collection group query on %s',
  async (collectionId) => {
    expect(
      await isAllowed(clients.owner.collectionGroup(collectionId).get({ source: 'server' })),
    ).toBe(false);
  },
);
