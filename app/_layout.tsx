export { RootStack as default } from '@/features/navigation/RootStack';

/** Puts the tabs under a screen that a link opens first. */
export const unstable_settings = { anchor: '(tabs)' };
