export { AppLayout } from './AppLayout';
export { CrashScreen, RootCrashScreen } from './CrashScreen';
export { DisclaimerScreen } from './DisclaimerScreen';
export { NotFoundScreen } from './NotFoundScreen';
export { RootLayout } from './RootLayout';
export { TabsLayout } from './TabsLayout';
