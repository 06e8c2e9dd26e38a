/** A write that the journal's rules refuse. `message` is shown to the keeper, beside `field` if the form has it. */
export class RuleError extends Error {
  constructor(message: string, readonly field?: string) {
    super(message);
    this.name = 'RuleError';
  }
}

/** Returns the text to show for a failed write. */
export function describeWriteError(error: unknown): string {
  return error instanceof RuleError
    ? error.message
    : 'That could not be saved. Check that the phone has some free space, then try again.';
}
