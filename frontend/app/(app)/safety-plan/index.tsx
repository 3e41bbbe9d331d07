// Not lazy: the plan must open even if the network went away just after launch.
export { PlanScreen as default } from '@/features/safety-plan/plan-screen';
