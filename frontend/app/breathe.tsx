export { BreatheScreen as default } from '@/features/crisis/crisis-screen';
