export { NotFoundScreen as default } from '@/shared/layouts/NotFoundScreen';
