export { SessionSetupScreen as default } from '@/features/focus/SessionSetupScreen';
