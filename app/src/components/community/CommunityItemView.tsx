import type { ReactElement } from 'react';

import { ContestView } from '@/components/contests/ContestView';
import { LearnerProfileView } from '@/components/friends/LearnerProfileView';
import { JointDubView } from '@/components/joint-dubs/JointDubView';

import { PublicWorkView } from './PublicWorkView';
import type { CommunityItem } from './useOpenCommunityItem';

export function CommunityItemView({ kind, id }: CommunityItem): ReactElement {
  switch (kind) {
    case 'learner':
      return <LearnerProfileView key={id} learnerId={id} />;
    case 'contest':
      return <ContestView key={id} contestId={id} />;
    case 'joint-dub':
      return <JointDubView key={id} jointDubId={id} />;
    default:
      return <PublicWorkView key={id} workId={id} />;
  }
}
