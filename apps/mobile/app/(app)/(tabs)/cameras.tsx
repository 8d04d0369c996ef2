export { CamerasScreen as default } from '@/features/cameras/grid/cameras-screen';
