/** Ends a command that failed to start or to finish. */
export function exitWithError(error: unknown): never {
  console.error((error instanceof Error && error.message) || error);
  process.exit(1);
}
