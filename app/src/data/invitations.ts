import {
  answerContestEndpoint,
  createContestEndpoint,
  getContestEndpoint,
  listContestsEndpoint,
  type Contest,
  type ContestListQuery,
  type ContestSummary,
} from '@cuebird/domain/community/contests';
import {
  answerJointDubEndpoint,
  createJointDubEndpoint,
  getJointDubEndpoint,
  listJointDubsEndpoint,
  type JointDub,
} from '@cuebird/domain/community/jointDubs';
import { listWorksEndpoint } from '@cuebird/domain/works/endpoints';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useRefetchOnFocusOptions } from '@/hooks/useRefetchOnFocusOptions';

import {
  useEndpointMutation,
  useEndpointPages,
  useEndpointQuery,
  type EndpointMutation,
} from './endpointHooks';

// The other learner can act while the screen is open.
const PROGRESS_POLL_INTERVAL_MS = 5_000;

const CONTEST_QUERIES = [getContestEndpoint, listContestsEndpoint, listWorksEndpoint];
const JOINT_DUB_QUERIES = [getJointDubEndpoint, listJointDubsEndpoint, listWorksEndpoint];

export function useContestPages(
  scope: ContestListQuery['scope'],
): UseInfiniteQueryResult<ContestSummary[]> {
  return useEndpointPages(listContestsEndpoint, { query: { scope } }, useRefetchOnFocusOptions());
}

export function useContestQuery(id: string): UseQueryResult<Contest> {
  return useEndpointQuery(
    getContestEndpoint,
    { params: { id } },
    { ...useRefetchOnFocusOptions(), refetchInterval: PROGRESS_POLL_INTERVAL_MS },
  );
}

export function useCreateContestMutation(): EndpointMutation<typeof createContestEndpoint> {
  return useEndpointMutation(createContestEndpoint, { invalidates: CONTEST_QUERIES });
}

export function useAnswerContestMutation(): EndpointMutation<typeof answerContestEndpoint> {
  return useEndpointMutation(answerContestEndpoint, { invalidates: CONTEST_QUERIES });
}

export function useJointDubPages(): UseInfiniteQueryResult<JointDub[]> {
  return useEndpointPages(listJointDubsEndpoint, { query: {} }, useRefetchOnFocusOptions());
}

export function useJointDubQuery(id: string): UseQueryResult<JointDub> {
  return useEndpointQuery(
    getJointDubEndpoint,
    { params: { id } },
    { ...useRefetchOnFocusOptions(), refetchInterval: PROGRESS_POLL_INTERVAL_MS },
  );
}

export function useCreateJointDubMutation(): EndpointMutation<typeof createJointDubEndpoint> {
  return useEndpointMutation(createJointDubEndpoint, { invalidates: JOINT_DUB_QUERIES });
}

export function useAnswerJointDubMutation(): EndpointMutation<typeof answerJointDubEndpoint> {
  return useEndpointMutation(answerJointDubEndpoint, { invalidates: JOINT_DUB_QUERIES });
}
