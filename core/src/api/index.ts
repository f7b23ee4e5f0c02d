export * from './ai';
export * from './auth';
export * from './errors';
export * from './places';
export * from './sights';
export * from './sync';
