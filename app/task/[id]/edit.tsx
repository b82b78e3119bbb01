export { EditTaskScreen as default } from '@/features/tasks/editor/TaskEditorScreens';
