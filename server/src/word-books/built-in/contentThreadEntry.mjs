import { register } from 'tsx/esm/api';

// A worker thread does not inherit its parent's TypeScript loader.
register();

export default (await import('./languageContent.ts')).buildSerializedContent;
