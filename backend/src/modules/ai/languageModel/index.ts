export { createLanguageModel, type ModelSettings } from './client';
export { proposeSights } from './proposeSights';
export { retellSummary } from './retellSummary';
