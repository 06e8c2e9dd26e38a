/** A write that the journal's rules refuse. `message` is shown to the keeper, beside `field` if the form has it. */
export class RuleError extends Error {
  constructor(message: string, readonly field?: string) {
    super(message);
    this.name = 'RuleError';
  }
}
