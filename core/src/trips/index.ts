export * from './destinationNames';
export * from './nights';
export * from './phases';
export * from './stays';
export * from './stops';
