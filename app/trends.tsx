export { TrendsScreen as default } from '@/features/progress/trends/TrendsScreen';
