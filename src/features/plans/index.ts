export { PlansScreen } from './PlansScreen';
export { SavedPlanList } from './SavedPlanList';
export { useRequestedPlan } from './planRequest';
