export { PassScreen as default } from '@/features/passes/detail/pass-screen';
