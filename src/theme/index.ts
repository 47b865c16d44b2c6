export * from './colors';
export * from './fontScale';
export * from './layout';
export * from './palette';
export * from './typography';
