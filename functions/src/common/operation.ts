import { ApiError, MINUTE_MS, requestEnvelopeSchema, type Contract } from '@alun/core';
import { z } from 'zod';
import type { BaseContext } from './context';

const RECENT_SIGN_IN_MAX_AGE_MS = 5 * MINUTE_MS;

/** The identity from a verified ID token. */
export interface Caller {
  userId: string;
  email: string | null;
  isEmailVerified: boolean;
  signedInAt: number;
}

export interface RequestOrigin {
  caller: Caller | null;
  /** For rate limiting only; never store or log it unhashed. */
  clientAddress: string;
}

interface OperationRequest<C extends Contract> extends RequestOrigin {
  input: z.output<C['request']>;
  caller: C['access'] extends 'user' | 'recentUser' ? Caller : Caller | null;
}

export type OperationHandler<C extends Contract, Context> = (
  context: Context,
  request: OperationRequest<C>,
) => Promise<z.input<C['response']>>;

export interface Operation<Context = BaseContext> {
  contract: Contract;
  handleRequest: OperationHandler<Contract, Context>;
}

export function defineOperation<C extends Contract, Context = BaseContext>(
  contract: C,
  handleRequest: OperationHandler<C, Context>,
): Operation<Context> {
  // dispatchOperation enforces contract.request and contract.access, which justifies the cast.
  return {
    contract,
    handleRequest: handleRequest as unknown as Operation<Context>['handleRequest'],
  };
}

function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError('invalid-argument', 'invalidRequest', z.prettifyError(result.error));
}

function assertAccess({ access, operation }: Contract, caller: Caller | null, now: number): void {
  if (access === 'public') return;
  if (caller === null) {
    throw new ApiError('unauthenticated', 'signInRequired', `${operation} requires an ID token`);
  }
  if (access === 'recentUser' && now - caller.signedInAt > RECENT_SIGN_IN_MAX_AGE_MS) {
    throw new ApiError(
      'failed-precondition',
      'recentSignInRequired',
      `${operation} requires auth_time within ${RECENT_SIGN_IN_MAX_AGE_MS} ms`,
    );
  }
}

/** Validates a request envelope, enforces the contract's access level and runs its handler. */
export async function dispatchOperation<Context extends BaseContext>(
  operations: readonly Operation<Context>[],
  context: Context,
  data: unknown,
  origin: RequestOrigin,
): Promise<unknown> {
  const envelope = parseInput(requestEnvelopeSchema, data);
  const operation = operations.find(({ contract }) => contract.operation === envelope.operation);
  if (operation === undefined) {
    throw new ApiError(
      'invalid-argument',
      'invalidRequest',
      `unknown operation ${envelope.operation}`,
    );
  }
  assertAccess(operation.contract, origin.caller, context.clock.getTime());
  if (envelope.expectedUserId && envelope.expectedUserId !== origin.caller?.userId) {
    throw new ApiError('aborted', 'accountChanged', 'expectedUserId differs from the ID token uid');
  }
  const input = parseInput(operation.contract.request, envelope.input);
  return operation.handleRequest(context, { ...origin, input });
}
