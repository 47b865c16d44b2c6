export * from './colors';
export * from './layout';
export * from './palette';
export * from './typography';
