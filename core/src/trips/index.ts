export * from './nights';
export * from './stays';
