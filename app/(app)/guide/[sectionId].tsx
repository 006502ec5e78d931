export { GuideSectionScreen as default } from '@/features/guide';
