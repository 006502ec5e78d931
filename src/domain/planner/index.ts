export * from './balanceCurve';
export * from './milestones';
export * from './projection';
export * from './scenario';
export * from './withdrawalLimit';
export * from './withdrawalPlan';
export * from './withdrawalValidation';
