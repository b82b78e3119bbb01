export function FileControls() {
  return null;
}
