export { GroundingScreen as default } from '@/features/crisis/crisis-screen';
