export { PlanTabScreen as default } from '@/features/plan/PlanTabScreen';
