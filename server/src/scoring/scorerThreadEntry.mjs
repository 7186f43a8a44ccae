import { register } from 'tsx/esm/api';

// A worker thread does not inherit its parent's TypeScript loader.
register();

export const { scoreRecording, analyzeReference } = await import('./scorerThread.ts');
