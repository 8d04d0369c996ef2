export { PlayerScreen as default } from '@/features/cameras/player/player-screen';
