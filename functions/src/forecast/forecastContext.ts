import type { BaseContext } from '../common/context';

/** The operator commands share this code and have no Auth client. */
export type ForecastContext = Pick<BaseContext, 'firestore' | 'clock'>;
