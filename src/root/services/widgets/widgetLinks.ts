import { createURL } from 'expo-linking';

/** Returns the deep link to the route `path`, in the URL scheme of the installed variant. */
export function createAppUrl(path: string): string {
  return createURL('') + path.replace(/^\//, '');
}
