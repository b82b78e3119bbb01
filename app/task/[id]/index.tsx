export { TaskDetailScreen as default } from '@/features/tasks/detail/TaskDetailScreen';
