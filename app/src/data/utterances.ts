import { getLocalDate } from '@cuebird/domain/localDate';
import { scoreUtteranceEndpoint, type UtteranceFields } from '@cuebird/domain/works/endpoints';
import type { SpeechResult } from '@cuebird/domain/works/work';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

/** Scores the recording at the given URI against a word or phrase. */
export function useScoreUtteranceMutation(
  fields: UtteranceFields,
): UseMutationResult<SpeechResult, Error, string> {
  const { api, services } = useAccount();
  return useMutation({
    mutationFn: async (recordedUri) =>
      api.call(scoreUtteranceEndpoint, {
        fields: { ...fields, localDate: getLocalDate(new Date()) },
        file: await services.fileStore.createFormPart(recordedUri),
      }),
  });
}
