export { AccessScreen as default } from '@/features/access/access-screen';
