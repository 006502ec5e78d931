export * from './colors';
export * from './metrics';
export * from './paperTheme';
export * from './theme';
export * from './typography';
