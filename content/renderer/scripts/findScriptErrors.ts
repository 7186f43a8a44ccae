import { getStudyLanguage, interfaceLanguageSchema } from '@cuebird/domain/languages';

import { listLines, type ItemScript, type ScriptLine } from './itemScript';

function findLineErrors(script: ItemScript, line: ScriptLine): string[] {
  const isSpeakerMissing = script.type === 'clip' && !script.cast.includes(line.speaker);
  return [
    ...(isSpeakerMissing ? [`speaker "${line.speaker}" is not in cast`] : []),
    ...interfaceLanguageSchema.options
      .filter((language) => language !== getStudyLanguage(script.lang))
      .filter((language) => line.translations[language] === undefined)
      .map((language) => `translations.${language} is missing`),
    ...Object.keys(line.readings ?? {})
      .filter((word) => !line.text.includes(word))
      .map((word) => `readings has "${word}", which is not in text`),
  ];
}

/** Returns a message for each inconsistency that the schema of a single field cannot detect. */
export function findScriptErrors(scripts: ItemScript[]): string[] {
  return scripts.flatMap((script, scriptIndex) => {
    const isDuplicate = scripts.findIndex(({ id }) => id === script.id) < scriptIndex;
    const lineErrors = listLines(script).flatMap((line, lineIndex) =>
      findLineErrors(script, line).map((error) => `${script.id}, line ${lineIndex + 1}: ${error}`),
    );
    return isDuplicate ? [`${script.id}: the id is not unique`, ...lineErrors] : lineErrors;
  });
}
