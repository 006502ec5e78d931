export { AppLayout as default, CrashScreen as ErrorBoundary } from '@/features/shell';

// A deep link opens its screen above the tabs, so that Back leads home.
export const unstable_settings = { anchor: '(tabs)' };
