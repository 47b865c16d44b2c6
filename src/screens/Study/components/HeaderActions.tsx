export function HeaderActions() {
  return null;
}
