export { NewTaskScreen as default } from '@/features/tasks/editor/TaskEditorScreens';
