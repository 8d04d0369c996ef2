export { ExportsScreen as default } from '@/features/clips/exports-screen';
