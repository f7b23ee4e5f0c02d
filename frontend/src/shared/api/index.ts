export * from './apiClient';
export * from './ApiError';
