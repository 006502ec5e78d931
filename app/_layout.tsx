export { RootCrashScreen as ErrorBoundary, RootLayout as default } from '@/features/shell';
