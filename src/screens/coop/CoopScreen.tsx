export function CoopScreen() {
  return null;
}
