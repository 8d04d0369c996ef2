export { DoorLogScreen as default } from '@/features/door-log/door-log-screen';
