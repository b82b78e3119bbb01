export { FocusRouteScreen as default } from '@/features/focus/FocusRouteScreen';
