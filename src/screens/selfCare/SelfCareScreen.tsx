export function SelfCareScreen() {
  return null;
}
