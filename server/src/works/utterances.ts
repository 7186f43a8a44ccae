import { getStudyLanguage } from '@cuebird/domain/languages';
import { getLocalDate } from '@cuebird/domain/localDate';
import type { UtteranceFields } from '@cuebird/domain/works/endpoints';
import type { SpeechResult } from '@cuebird/domain/works/work';
import type { PreparedText } from '@cuebird/scorer/text/preparedText';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { recordSoundScores } from '../scoring/soundStatistics';
import { convertToSpeechResult, scoreNewRecording } from './takeResults';

async function prepareUtterance(
  context: ServerContext,
  { text, lang, reading }: UtteranceFields,
): Promise<PreparedText> {
  const preparedText = await context.textPreparer
    .prepareText(text, lang, reading ? { [text]: reading } : undefined)
    .catch((error: unknown) => {
      throw error instanceof RangeError
        ? new ApiError(400, 'textNotPronounceable', error.message)
        : error;
    });
  if (preparedText.words.length === 0)
    throw new ApiError(400, 'textNotPronounceable', `text has no words in lang ${lang}`);
  return preparedText;
}

/** Scores a word or phrase outside any work, and adds its sounds to the learner's statistics. */
export async function scoreUtterance(
  context: ServerContext,
  learner: Learner,
  fields: UtteranceFields,
  audio: Buffer,
): Promise<SpeechResult> {
  const preparedText = await prepareUtterance(context, fields);
  const result = convertToSpeechResult(
    await scoreNewRecording(context, { audio, preparedText, reference: null, mode: 'speech' }),
  );
  if (result.status === 'unscored')
    throw new ApiError(503, 'serviceUnavailable', 'The scorer is unavailable');

  const localDate = fields.localDate ?? getLocalDate(context.clock.getNow(), 'utc');
  await recordSoundScores(
    context.database,
    { userId: learner.id, studyLanguage: getStudyLanguage(fields.lang), localDate },
    result.wordScores,
  );
  return result;
}
