export { LogSessionScreen as default } from '@/features/history/SessionEditorScreens';
