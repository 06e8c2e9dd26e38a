/** Control characters, those that Windows, Android or iOS refuse in a file name, and those with a meaning in a file URI. */
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f<>:"/\\|?*%#]/g;

/** Starts with the app's name, so that no hen's name gives a hidden, empty or reserved file name. */
export function buildBaseName(subject: string): string {
  return `Hen Record - ${subject}`
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
}
