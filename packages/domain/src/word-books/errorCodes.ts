export type WordBookErrorCode = 'notebookFull' | 'tooFewWords';
