import path from 'node:path';

import { slugSchema } from '@cuebird/domain/api/endpoint';
import { studyLanguageSchema, type StudyLanguage } from '@cuebird/domain/languages';
import { Option, type Command } from 'commander';
import { deburr } from 'es-toolkit';

import type { ServerContext } from '../context';
import { OperatorError } from '../operatorError';
import type { BookOptions } from './importWordBook';

const MAX_NAME_LENGTH = 60;
const MAX_COVER_LABEL_LENGTH = 7;

interface CommandOptions {
  lang: StudyLanguage;
  name?: string;
  id?: string;
  label?: string;
  chineseName?: string;
}

function createBookOptions(filePath: string, options: CommandOptions): BookOptions {
  const name = options.name?.trim() || path.parse(filePath).name;
  const id =
    options.id ??
    deburr(name)
      .toLowerCase()
      .replace(/[\s\p{P}]+/gu, '-')
      .replace(/^-|-$/g, '');
  const shortName = name.length <= MAX_COVER_LABEL_LENGTH ? name : name.split(/[\s_]/)[0];
  const coverLabel =
    options.label?.trim() || shortName.toUpperCase().slice(0, MAX_COVER_LABEL_LENGTH);
  if (name.length > MAX_NAME_LENGTH) {
    throw new OperatorError(
      `--name must have at most ${MAX_NAME_LENGTH} characters, got "${name}".`,
    );
  }
  if (!slugSchema.safeParse(id).success) {
    throw new OperatorError(`--id must consist of Latin letters, digits and hyphens, got "${id}".`);
  }
  if (coverLabel.length > MAX_COVER_LABEL_LENGTH) {
    throw new OperatorError(
      `--label must have at most ${MAX_COVER_LABEL_LENGTH} characters, got "${coverLabel}".`,
    );
  }
  return {
    id,
    name,
    coverLabel,
    lang: options.lang,
    chineseName: options.chineseName || undefined,
  };
}

export function addWordBookCommands(program: Command, getContext: () => ServerContext): void {
  program
    .command('import-word-book')
    .description('Add or replace a word book from a CSV file')
    .argument('<file>', 'needs a column named word; meanings come from the dictionary or the file')
    .addOption(
      new Option('--lang <lang>', 'language of the words')
        .choices(studyLanguageSchema.options)
        .makeOptionMandatory(),
    )
    .option('--name <name>', 'defaults to the file name')
    .option('--chinese-name <name>', 'name in the Chinese interface')
    .option(
      '--id <id>',
      'defaults to the name in lower case; an imported book with this id is replaced',
    )
    .option('--label <label>', 'text on the cover')
    .action(async (filePath: string, commandOptions: CommandOptions) => {
      const options = createBookOptions(filePath, commandOptions);
      // A static import would load the CSV parser and the dictionaries into every API process.
      const { importWordBook } = await import('./importWordBook');
      const report = await importWordBook(getContext().database, filePath, options);
      console.log(
        `Book ${options.id} has ${report.wordCount} words: ${report.newWordCount} new to the dictionary, ` +
          `${report.duplicateCount} duplicate rows merged, ${report.omissions.length} rows left out.`,
      );
      for (const omission of report.omissions) console.log(omission);
    });
}
