/** Runs every step in order, even after one fails, and then rethrows the first failure. */
export async function runAllSteps(steps: readonly (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
