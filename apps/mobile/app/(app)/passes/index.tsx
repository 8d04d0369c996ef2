export { PassesScreen as default } from '@/features/passes/list/passes-screen';
