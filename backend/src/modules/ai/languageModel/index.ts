export { createLanguageModel, type LanguageModel } from './client';
export { proposeSights } from './proposeSights';
export { retellSummary } from './retellSummary';
