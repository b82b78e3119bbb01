export { CorrectSessionScreen as default } from '@/features/history/SessionEditorScreens';
