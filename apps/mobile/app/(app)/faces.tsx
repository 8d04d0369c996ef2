export { FacesScreen as default } from '@/features/faces/faces-screen';
