export * from './hooks';
export * from './SessionManager';
