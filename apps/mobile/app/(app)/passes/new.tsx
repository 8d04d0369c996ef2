export { NewPassScreen as default } from '@/features/passes/form/new-pass-screen';
