import { register } from 'tsx/esm/api';

// A worker thread does not inherit its parent's TypeScript loader.
register();

const { prepareText } = await import('@cuebird/scorer/text/prepareText');

export default ({ text, lang, readings }) => prepareText(text, lang, readings);
