import type { CastMember, JointDub } from '@cuebird/domain/community/jointDubs';

import type { TintName } from '@/theme/theme';

export const JOINT_DUB_STATUS_TINTS = {
  invited: 'amber',
  yourTurn: 'amber',
  waiting: 'primary',
  ready: 'good',
  expired: 'neutral',
  declined: 'neutral',
  cancelled: 'neutral',
} satisfies Record<string, TintName>;

export function getJointDubSides(
  { host, guest }: JointDub,
  viewerId: string,
): { own: CastMember; other: CastMember } {
  return host.id === viewerId ? { own: host, other: guest } : { own: guest, other: host };
}

/** Returns the state of a joint dub as it concerns the viewer. */
export function getJointDubStatus(
  jointDub: JointDub,
  viewerId: string,
): keyof typeof JOINT_DUB_STATUS_TINTS {
  const { state } = jointDub;
  const { own, other } = getJointDubSides(jointDub, viewerId);
  if (state !== 'pending' && state !== 'accepted') return state;
  if (state === 'pending' && own === jointDub.guest) return 'invited';
  if (own.overall === null) return 'yourTurn';
  return other.overall === null ? 'waiting' : 'ready';
}
