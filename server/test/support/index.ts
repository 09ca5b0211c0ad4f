export * from './apiClient';
export * from './builders';
export * from './directSql';
export * from './isolatedApp';
export * from './shop';
export * from './testApp';
