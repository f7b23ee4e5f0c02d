export * from './appServices';
export * from './inTurn';
export * from './keyValueStorage';
export * from './storedJson';
export * from './tabs';
