export { BranchFinderScreen } from './BranchFinderScreen';
