/** An error whose `message` is written for the user: what happened, then the next step. */
export class UserFacingError extends Error {}

/** Other errors carry technical messages, so the user reads `fallbackMessage` instead. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
