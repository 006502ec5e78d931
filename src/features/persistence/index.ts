export { useCommit, useWriteReporter } from './useCommit';
