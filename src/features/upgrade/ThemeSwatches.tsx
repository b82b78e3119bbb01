export function ThemeSwatches() {
  return null;
}
