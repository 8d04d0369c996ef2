export { CallCheckScreen as default } from '@/features/settings/call-check-screen';
