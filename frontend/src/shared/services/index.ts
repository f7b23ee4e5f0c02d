export * from './appServices';
export * from './billingService';
export * from './fileServices';
export * from './mutex';
export * from './keyValueStorage';
export * from './notificationService';
export * from './storedJson';
export * from './tabCoordinator';
