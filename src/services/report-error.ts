/** Logs a failure that the app recovers from. Only the message is logged: the error may hold a token. */
export function reportError(context: string, error: unknown): void {
  const reason = error instanceof Error ? error.message : 'unknown error';
  console.warn(`${context}: ${reason}`);
}
