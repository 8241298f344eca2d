import type { BaseContext } from '@alun/functions/src/shared/context';

export async function seedForecasts(_context: BaseContext): Promise<void> {}
