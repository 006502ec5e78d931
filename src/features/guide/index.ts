export { GuideScreen } from './GuideScreen';
export { GuideSectionScreen } from './GuideSectionScreen';
