import type { BaseContext } from '../shared/context';

export async function refreshForecasts(_context: BaseContext): Promise<void> {}
