import type { BaseContext } from '@alun/functions/src/shared/context';

export async function seedTestLogins(_context: BaseContext): Promise<void> {}
