export { CustomAccentScreen as default } from '@/features/upgrade/CustomAccentScreen';
