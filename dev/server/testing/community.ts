import {
  acceptFriendEndpoint,
  getFriendsEndpoint,
  requestFriendEndpoint,
} from '@cuebird/domain/community/learners';
import { setPublicationEndpoint, type Publication } from '@cuebird/domain/community/publications';

import type { TestLearner } from './testServer';

export async function sendFriendRequest(
  requester: TestLearner,
  addressee: TestLearner,
): Promise<void> {
  const { friendCode } = await addressee.call(getFriendsEndpoint);
  await requester.call(requestFriendEndpoint, { body: { friendCode } });
}

export async function makeFriends(first: TestLearner, second: TestLearner): Promise<void> {
  await sendFriendRequest(first, second);
  await second.call(acceptFriendEndpoint, { params: { id: first.id } });
}

export function setPublished(
  learner: TestLearner,
  workId: string,
  isPublished = true,
): Promise<Publication> {
  return learner.call(setPublicationEndpoint, { params: { id: workId }, body: { isPublished } });
}
