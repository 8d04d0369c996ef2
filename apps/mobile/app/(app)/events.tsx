export { EventsScreen as default } from '@/features/cameras/events/events-screen';
