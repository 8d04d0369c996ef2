export { CallRecordScreen as default } from '@/features/calls/history/call-record-screen';
