export { BarrierLogScreen as default } from '@/features/barrier/barrier-log-screen';
