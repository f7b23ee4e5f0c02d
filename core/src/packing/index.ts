export * from './categories';
export * from './duplicates';
