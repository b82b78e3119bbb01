export { EditPlannedSessionScreen as default } from '@/features/plan/editor/PlannedSessionScreens';
