export * from './attention';
export * from './dashboard';
export * from './dayContext';
