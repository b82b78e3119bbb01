export { StartLinkScreen as default } from '@/features/widget/StartLinkScreen';
