import { useState } from 'react';

import { useOpenCommunityItem } from '@/components/community/useOpenCommunityItem';
import { useCreateContestMutation } from '@/data/invitations';
import { createId } from '@/services/ids';

/** Creates a contest on clipId and opens it. A null opponentId posts an open challenge. */
export function useStartContest(
  clipId: string,
  onStarted?: () => void,
): { isStarting: boolean; startContest(opponentId: string | null): void } {
  const creation = useCreateContestMutation();
  const openItem = useOpenCommunityItem();
  // A double tap or a retry sends the same id, and so creates one contest.
  const [id, setId] = useState(createId);

  function handleSuccess(): void {
    setId(createId());
    onStarted?.();
    openItem({ kind: 'contest', id });
  }

  return {
    isStarting: creation.isPending,
    startContest: (opponentId) =>
      creation.mutate({ body: { id, clipId, opponentId } }, { onSuccess: handleSuccess }),
  };
}
