export const CODE_LENGTH = 6;

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Returns the digits of the code field after its text changes from `previousCode` to `text`. A whole pasted code replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedDigits = text.startsWith(previousCode)
    ? extractDigits(text.slice(previousCode.length))
    : '';
  const digits =
    appendedDigits.length >= CODE_LENGTH ? appendedDigits : extractDigits(text);
  return digits.slice(0, CODE_LENGTH);
}
