export { PlansScreen } from './PlansScreen';
export { SavePlanSheet } from './SavePlanSheet';
export { SavedPlanList } from './SavedPlanList';
export { useRequestedPlan } from './planRequest';
