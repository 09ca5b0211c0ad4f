export * from './apiClient';
export * from './builders';
export * from './directSql';
export * from './testApp';
