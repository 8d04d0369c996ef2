export { LinkAccountScreen as default } from '@/features/accounts/link-account-screen';
