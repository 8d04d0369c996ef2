export { RepeatPassScreen as default } from '@/features/passes/form/repeat-pass-screen';
