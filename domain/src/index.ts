export * from './limits';
export * from './types/business';
export * from './types/cash';
export * from './types/enums';
export * from './types/mutation';
export * from './types/order';
export * from './types/report';
