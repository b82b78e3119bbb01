export function LimitPrompt() {
  return null;
}
