export function LookbackScreen() {
  return null;
}
