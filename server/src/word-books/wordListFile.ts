import { MAX_HEADWORD_LENGTH } from '@cuebird/domain/dictionary/word';
import { normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import { MAX_BOOK_WORD_COUNT } from '@cuebird/domain/word-books/wordBook';
import { CsvError, parse } from 'csv-parse/sync';
import { mapValues, maxBy } from 'es-toolkit';

import { OperatorError } from '../operatorError';

/** The headings that name each column, in lower case and without spaces or punctuation. */
const COLUMN_HEADINGS = {
  headword: [
    'word',
    'words',
    'headword',
    'lemma',
    'term',
    'vocabulary',
    'expression',
    'simplified',
    'hanzi',
    '单词',
    '词语',
    '词汇',
    '単語',
  ],
  reading: ['reading', 'kana', 'furigana', 'pinyin', 'phonetic', 'ipa', '音标', '拼音', '読み'],
  meaning: ['meaning', 'meanings', 'definition', 'english', 'en', '释义', '意思', '意味'],
  otherMeaning: ['translation', 'gloss', 'chinese', 'zh', '中文', '中文释义', '翻译'],
  partOfSpeech: ['pos', 'partofspeech', '词性', '品詞'],
  example: ['example', 'exampleja', 'sentence', '例句', '例文'],
  exampleTranslation: ['exampleen', 'examplezh', 'exampletranslation', '例句翻译'],
};
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 20;
const MAX_CELL_LENGTH = 500;

type ColumnName = keyof typeof COLUMN_HEADINGS;
export type WordListRow = Record<ColumnName, string> & { lineNumber: number };

function foldHeading(cell: string): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*\)|\P{L}/gu, '');
}

function findColumnIndex(cells: string[], headings: string[]): number {
  return cells.findIndex((cell) => headings.includes(foldHeading(cell)));
}

/** Spreadsheets put titles above the header, and use the list separator of their locale. */
function findHeader(lines: string[]): { lineIndex: number; delimiter: string } {
  for (const [lineIndex, line] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    const delimiter = maxBy(DELIMITERS, (each) => line.split(each).length) ?? ',';
    if (findColumnIndex(line.split(delimiter), COLUMN_HEADINGS.headword) >= 0) {
      return { lineIndex, delimiter };
    }
  }
  throw new OperatorError(
    'The file has no column named "word". Add a header row such as word,meaning and save it as CSV.',
  );
}

function parseRecords(text: string): { cells: string[]; lineNumber: number }[] {
  const lines = text.split(/\r\n|\r|\n/);
  const { lineIndex, delimiter } = findHeader(lines);
  const records: { cells: string[]; lineNumber: number }[] = [];
  try {
    parse(lines.slice(lineIndex).join('\n'), {
      delimiter,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      rtrim: true,
      on_record(record, context) {
        const cells = record.map((cell) =>
          cell
            .normalize()
            .replace(/\p{Cf}/gu, '')
            .replace(/[\s\p{Cc}]+/gu, ' ')
            .trim(),
        );
        if (cells.some(Boolean)) records.push({ cells, lineNumber: lineIndex + context.lines });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const lineNumber = (records.at(-1)?.lineNumber ?? lineIndex) + 1;
    throw new OperatorError(`Line ${lineNumber} is not valid CSV; check its quotation marks.`);
  }
  return records;
}

function checkRow(row: WordListRow, cells: string[], columnCount: number): void {
  const fail = (problem: string): never => {
    throw new OperatorError(`Line ${row.lineNumber} ${problem}.`);
  };
  if (cells.slice(columnCount).some(Boolean)) {
    fail(
      'has more cells than the header; put quotation marks around a cell that contains the separator',
    );
  }
  if (!/\p{L}/u.test(row.headword)) fail(`has no word in its word column, got "${row.headword}"`);
  if (Math.max(row.headword.length, normalizeWordText(row.headword).length) > MAX_HEADWORD_LENGTH) {
    fail(`has a word of more than ${MAX_HEADWORD_LENGTH} characters`);
  }
  if (Object.values(row).some((cell) => String(cell).length > MAX_CELL_LENGTH)) {
    fail(`has a cell of more than ${MAX_CELL_LENGTH} characters`);
  }
}

/** Returns the rows of a word list in CSV form. A column that the file lacks is empty. */
export function parseWordList(text: string): WordListRow[] {
  const [header, ...records] = parseRecords(text);
  const columnIndexes = mapValues(COLUMN_HEADINGS, (headings) =>
    findColumnIndex(header.cells, headings),
  );
  const isRepeatedHeader = (cells: string[]): boolean =>
    cells.length > 1 && cells.join() === header.cells.join();
  const rows = records
    .filter(({ cells }) => !isRepeatedHeader(cells))
    .map(({ cells, lineNumber }) => {
      const row = { ...mapValues(columnIndexes, (index) => cells[index] ?? ''), lineNumber };
      checkRow(row, cells, header.cells.length);
      return row;
    });
  if (rows.length === 0 || rows.length > MAX_BOOK_WORD_COUNT) {
    throw new OperatorError(`A book has 1 to ${MAX_BOOK_WORD_COUNT} words, got ${rows.length}.`);
  }
  return rows;
}
