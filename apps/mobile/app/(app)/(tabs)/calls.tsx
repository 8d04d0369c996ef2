export { CallHistoryScreen as default } from '@/features/calls/history/call-history-screen';
