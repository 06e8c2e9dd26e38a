export function CoopLogFormScreen() {
  return null;
}
