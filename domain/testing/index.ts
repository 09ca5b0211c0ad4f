export * from './ids';
export * from './mutations';
export * from './records';
export * from './TestShop';
