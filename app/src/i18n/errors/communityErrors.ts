import type { CommunityErrorCode } from '@cuebird/domain/community/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const communityErrors: Record<CommunityErrorCode, LocalizedText> = {
  cannotInviteSelf: { en: "That's you! Choose someone else.", zh: '这是你自己，换一个人吧。' },
  learnerBlocked: {
    en: "You've blocked this learner. Unblock them in Friends first.",
    zh: '你已屏蔽这位学习者，请先在「好友」中取消屏蔽。',
  },
  learnerUnavailable: {
    en: "This learner isn't accepting your requests or invitations.",
    zh: '这位学习者暂不接受你的申请和邀请。',
  },
  notFriends: { en: 'Add this learner as a friend first.', zh: '请先添加对方为好友。' },
  friendCodeUnknown: {
    en: 'Nobody has that code. Check it with your friend.',
    zh: '没有找到这个好友码，请和朋友核对一下。',
  },
  invitationAnswered: {
    en: 'This invitation has already been answered or withdrawn.',
    zh: '这个邀请已被回应或撤回。',
  },
  invitationExpired: { en: 'This invitation has expired.', zh: '这个邀请已过期。' },
  rolesMustDiffer: {
    en: 'Choose a different role for each of you.',
    zh: '请为两人选择不同的角色。',
  },
  clipNotPublic: {
    en: 'This scene is private until a moderator approves it.',
    zh: '该片段通过审核后才能公开使用。',
  },
  workNotPublishable: {
    en: "This dub can't be published right now.",
    zh: '这个作品暂时无法发布。',
  },
  contestEntryHidden: {
    en: 'You can publish this entry once the contest is over.',
    zh: '比赛结束后才能发布这个作品。',
  },
};
