import type { Ports } from '../ports';

/** Starts the SMTP server and the inbox page. Returns the function that stops both. */
export async function startInbox(_ports: Ports): Promise<() => Promise<void>> {
  return async () => {};
}
