export { BranchFinderScreen as default } from '@/features/branches';
