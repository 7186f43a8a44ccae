import { createNewValues, uploadFormSchema } from '../uploadFormValues';

const LINE = { startMs: 5000, endMs: 7000, text: 'Hello.', speaker: '', translation: '' };

function createFile(sizeBytes) {
  return { uri: 'file:///cache/picked', name: 'picked', sizeBytes };
}

function createPage(text, sizeBytes = 1000) {
  return { image: createFile(sizeBytes), text, translation: '' };
}

function listIssues(type, changes) {
  const values = {
    ...createNewValues(type, { learnLang: 'en-GB', cefrLevel: null }),
    title: 'Harbour',
    media: createFile(1000),
    lines: [LINE],
    hasRights: true,
    ...changes,
  };
  const issues = uploadFormSchema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

it('accepts a video of exactly 500 MB', () => {
  expect(listIssues('video', { media: createFile(500e6) })).toEqual([]);
});

it.each([
  ['media: fileTooLarge', 'video', { media: createFile(600e6) }],
  ['media: fileTooLarge', 'audio', { media: createFile(101e6) }],
  ['media: fileEmpty', 'video', { media: createFile(0) }],
  ['title: titleRequired', 'video', { title: ' \n' }],
  ['hasRights: rightsRequired', 'video', { hasRights: false }],
  ['lines: linesRequired', 'video', { lines: [] }],
  ['lines: linesPastEnd', 'video', { durationMs: 4000 }],
  ['lines: mediaTooLong', 'video', { durationMs: 61 * 60_000 }],
  ['lines: pagesTooLarge', 'picturebook', { pages: [createPage('One.', 101e6)] }],
  ['pages.1.text: textRequired', 'picturebook', { pages: [createPage('One.'), createPage('')] }],
])('reports "%s" for a %s', (expectedIssue, type, changes) => {
  expect(listIssues(type, changes)).toEqual([expectedIssue]);
});
