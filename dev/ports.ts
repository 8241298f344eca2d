export const DEV_PROJECT_ID = 'demo-alun';
export const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_BASE_PORT = 4700;

const PORT_NAMES = [
  'app',
  'inbox',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'firestoreWebsocket',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

/** Ports are consecutive from the app's, so the browser derives them from its own address. */
export function getPorts(basePort: number): Ports {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index])) as Ports;
}

export function readBasePort(): number {
  const value = process.env.ALUN_PORT;
  const port = value === undefined ? DEFAULT_BASE_PORT : Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65_000) {
    throw new Error(`ALUN_PORT must be an integer from 1024 to 65000, received "${value}"`);
  }
  return port;
}
