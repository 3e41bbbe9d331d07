// The routes share one download, which keeps the parts they have in common out of the first one.
export { DietScreen } from './diet-screen';
export { PlansScreen } from './plan-list';
export { PlanScreen } from './plan-screen';
