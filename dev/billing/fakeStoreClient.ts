import { FUNCTIONS_REGION } from '@alun/core';
import { BillingError } from '@/services/billing/billing';
import { DEV_PROJECT_ID, type Ports } from '../ports';
import type { FakeStoreRequest } from './fakeStoreProtocol';

/** Calls the dev-only `fakeStore` function. It sends no ID token, as a store knows no Alun account. */
export function createFakeStoreClient(
  host: string,
  ports: Ports,
): (request: FakeStoreRequest) => Promise<string> {
  const url = `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/fakeStore`;
  return async (data) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ data }),
    }).catch(() => null);
    if (!response?.ok)
      throw new BillingError(
        'storeUnreachable',
        `fakeStore responded with status ${response?.status}`,
      );
    return (await response.json()).result;
  };
}
