import path from 'node:path';

/** npm runs a script from the project root and records the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

/** Prints a failure's message on stderr, without a stack trace, and sets exit status 1. */
export function runCommand(command: () => Promise<void>): void {
  // EPIPE means that the reader, such as `head`, has closed the pipe.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : String(error));
    process.exitCode = 1;
  });
}
