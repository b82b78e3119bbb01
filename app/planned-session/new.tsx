export { NewPlannedSessionScreen as default } from '@/features/plan/editor/PlannedSessionScreens';
