export { describeDataProblem } from './describeDataProblem';
export { useCommit, useWriteReporter } from './useCommit';
