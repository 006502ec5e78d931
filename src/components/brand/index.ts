export * from './brandGeometry';
export { BrandMark } from './BrandMark';
export { PassbookIllustration } from './PassbookIllustration';
