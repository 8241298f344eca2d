import {
  ApiError,
  type CallableName,
  type Contract,
  type RequestEnvelope,
  type RequestOf,
  type ResponseOf,
} from '@alun/core';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Sends one request to a callable. Rejects with an ApiError. */
export type Transport = (
  callable: CallableName,
  envelope: RequestEnvelope,
  timeoutMs: number,
) => Promise<unknown>;

export interface ApiClient {
  callOperation<C extends Contract>(
    contract: C,
    input: RequestOf<C>,
    timeoutMs?: number,
  ): Promise<ResponseOf<C>>;
}

/**
 * Creates a client bound to one account (`userId` null when signed out). Once `signal` aborts,
 * it sends nothing and discards late responses.
 */
export function createApiClient(
  sendRequest: Transport,
  userId: string | null,
  signal?: AbortSignal,
): ApiClient {
  const assertActive = (): void => {
    if (signal?.aborted)
      throw new ApiError('aborted', 'accountChanged', 'the account scope is closed');
  };
  return {
    async callOperation<C extends Contract>(
      contract: C,
      input: RequestOf<C>,
      timeoutMs: number = DEFAULT_TIMEOUT_MS,
    ) {
      assertActive();
      const { callable, operation, response } = contract;
      const data = await sendRequest(
        callable,
        { operation, input, expectedUserId: userId },
        timeoutMs,
      );
      assertActive();
      const result = response.safeParse(data);
      if (!result.success) {
        throw new ApiError(
          'internal',
          'invalidResponse',
          `${operation} response: ${result.error.message}`,
        );
      }
      return result.data as ResponseOf<C>;
    },
  };
}
