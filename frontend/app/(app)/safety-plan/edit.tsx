export { StepScreen as default } from '@/features/safety-plan/step-screen';
