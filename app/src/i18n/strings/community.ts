import { contests, jointDubs } from './communityInvitations';

const rankings = {
  weeklyScore: {
    title: { en: 'Weekly score', zh: '本周积分' },
    rule: {
      en: 'Your best published score on each scene this week, added up',
      zh: '本周每个片段已发布作品的最高分之和',
    },
    toPass_one: {
      en: '{{count}} point to pass no. {{rank}}',
      zh: '再得 {{count}} 分就超过第 {{rank}} 名',
    },
    toPass_other: {
      en: '{{count}} points to pass no. {{rank}}',
      zh: '再得 {{count}} 分就超过第 {{rank}} 名',
    },
  },
  weeklyWorks: {
    title: { en: 'Weekly dubs', zh: '本周作品数' },
    rule: { en: "How many of this week's dubs you have published", zh: '本周完成并发布的作品数量' },
    toPass_one: { en: 'One more dub to pass no. {{rank}}', zh: '再发布 1 个就超过第 {{rank}} 名' },
    toPass_other: {
      en: '{{count}} more dubs to pass no. {{rank}}',
      zh: '再发布 {{count}} 个就超过第 {{rank}} 名',
    },
  },
  resetsIn: { en: 'Resets in {{timeLeft}}', zh: '{{timeLeft}}后重置' },
  rankLabel: { en: 'rank {{rank}}, {{value}}', zh: '第 {{rank}} 名，{{value}}' },
  workCount_one: { en: '{{count}} dub', zh: '{{count}} 个作品' },
  workCount_other: { en: '{{count}} dubs', zh: '{{count}} 个作品' },
  vacant: { en: 'Open', zh: '虚位以待' },
  hidden: { en: 'Hidden', zh: '已隐藏' },
  emptyTitle: { en: 'The first dub takes the lead', zh: '第一个发布的就是榜首' },
  emptyMessage: { en: 'Nobody has published one this week.', zh: '本周还没有人发布作品。' },
  unranked: { en: 'Publish a dub to join in', zh: '发布作品即可上榜' },
  leading: { en: "You're in the lead", zh: '你暂列第一' },
  clipTitle: { en: 'Top scores on this scene', zh: '本片段排行' },
  clipEmpty: { en: 'Publish a dub to be the first.', zh: '发布作品，成为第一名。' },
  topScore: { en: 'Top score {{score}}', zh: '最高 {{score}} 分' },
};

const friends = {
  title: { en: 'Friends', zh: '好友' },
  add: { en: 'Add a friend', zh: '添加好友' },
  addHint: { en: 'With a friend code or link', zh: '通过好友码或链接' },
  yourCode: { en: 'Your friend code', zh: '我的好友码' },
  share: { en: 'Share', zh: '分享' },
  shareMessage: {
    en: 'Dub with me on Cuebird! My friend code is {{code}}. {{link}}',
    zh: '来 Cuebird 和我一起配音吧！我的好友码是 {{code}}。{{link}}',
  },
  shareFailed: {
    en: "Sharing isn't available here. Tell your friend the code instead.",
    zh: '这里无法分享，请直接把好友码告诉朋友。',
  },
  codeLabel: { en: "A friend's code", zh: '朋友的好友码' },
  sendRequest: { en: 'Send friend request', zh: '发送好友申请' },
  requestSent: { en: 'Request sent to {{name}}.', zh: '已向 {{name}} 发送申请。' },
  nowFriends: { en: 'You and {{name}} are friends.', zh: '你和 {{name}} 已经是好友了。' },
  emptyTitle: { en: 'Scenes are better with two', zh: '两个人配音更有趣' },
  emptyMessage: {
    en: 'Share your code, or enter a friend’s, to dub and compete together.',
    zh: '和朋友交换好友码，一起配音、比拼。',
  },
  relations: {
    requestReceived: { en: 'Requests', zh: '好友申请' },
    friend: { en: 'Your friends', zh: '我的好友' },
    requestSent: { en: 'Waiting for an answer', zh: '等待对方通过' },
    blocked: { en: 'Blocked', zh: '已屏蔽' },
  },
  remove: { en: 'Remove friend', zh: '删除好友' },
  removeTitle: { en: 'Remove {{name}}?', zh: '删除好友 {{name}}？' },
  removeMessage: { en: 'Dubs that you made together stay.', zh: '你们一起完成的作品会保留。' },
  block: { en: 'Block', zh: '屏蔽' },
  unblock: { en: 'Unblock', zh: '取消屏蔽' },
  blockTitle: { en: 'Block {{name}}?', zh: '屏蔽 {{name}}？' },
  blockMessage: {
    en: "You won't see each other's dubs, and any friendship or invitation between you ends. They aren't told.",
    zh: '你们将看不到彼此的作品，好友关系和邀请也会解除。对方不会收到通知。',
  },
};

const inbox = {
  listTitle: { en: 'Inbox', zh: '消息' },
  emptyTitle: { en: 'Nothing new', zh: '暂无消息' },
  emptyMessage: {
    en: 'Invitations, results and news of your uploads arrive here.',
    zh: '邀请、比赛结果和审核通知都会出现在这里。',
  },
  events: {
    friendRequested: { en: '{{name}} wants to be your friend', zh: '{{name}} 想加你为好友' },
    friendAccepted: { en: '{{name}} is now your friend', zh: '{{name}} 已成为你的好友' },
    jointDubInvited: {
      en: '{{name}} invited you to dub “{{title}}”',
      zh: '{{name}} 邀请你合配《{{title}}》',
    },
    jointDubAccepted: {
      en: '{{name}} joined your dub of “{{title}}”',
      zh: '{{name}} 加入了《{{title}}》的合配',
    },
    jointDubDeclined: {
      en: "{{name}} can't join “{{title}}” this time",
      zh: '{{name}} 婉拒了《{{title}}》的合配',
    },
    jointDubPartFinished: {
      en: '{{name}} finished their part of “{{title}}”',
      zh: '{{name}} 已录完《{{title}}》的台词',
    },
    jointDubPublishRequested: {
      en: '{{name}} would like to publish your dub of “{{title}}”',
      zh: '{{name}} 想发布你们合配的《{{title}}》',
    },
    contestInvited: {
      en: '{{name}} challenged you on “{{title}}”',
      zh: '{{name}} 向你发起了《{{title}}》的挑战',
    },
    contestAccepted: {
      en: '{{name}} accepted your challenge on “{{title}}”',
      zh: '{{name}} 接受了《{{title}}》的挑战',
    },
    contestDeclined: {
      en: '{{name}} declined your challenge on “{{title}}”',
      zh: '{{name}} 婉拒了《{{title}}》的挑战',
    },
    contestFinished: {
      en: 'The result against {{name}} on “{{title}}” is in',
      zh: '你和 {{name}} 的《{{title}}》比赛出结果了',
    },
    contestExpired: {
      en: 'The contest on “{{title}}” ran out of time',
      zh: '《{{title}}》的比赛已过期',
    },
    uploadApproved: {
      en: '“{{title}}” was approved and is now public',
      zh: '《{{title}}》已通过审核并公开',
    },
    uploadRejected: { en: "“{{title}}” wasn't approved", zh: '《{{title}}》未通过审核' },
    workRemoved: {
      en: 'A moderator removed your dub of “{{title}}”',
      zh: '你配音的《{{title}}》已被管理员下架',
    },
    profileReset: {
      en: 'A moderator reset your name. Please choose another',
      zh: '你的昵称已被管理员重置，请重新设置',
    },
  },
};

export const community = {
  sections: {
    rankings: { en: 'Rankings', zh: '排行榜' },
    works: { en: 'Works', zh: '作品' },
    contests: { en: 'Contests', zh: '比赛' },
    invites: { en: 'Invites', zh: '邀请' },
  },
  you: { en: 'You', zh: '我' },
  anyone: { en: 'Anyone', zh: '任何人' },
  asRole: { en: 'As {{speaker}}', zh: '饰 {{speaker}}' },
  allRoles: { en: 'All the lines', zh: '全部台词' },
  notRecorded: { en: 'Not recorded yet', zh: '尚未录制' },
  accept: { en: 'Accept', zh: '接受' },
  decline: { en: 'Decline', zh: '拒绝' },
  withdraw: { en: 'Withdraw', zh: '撤回' },
  withdrawTitle: { en: 'Withdraw this invitation?', zh: '撤回这个邀请？' },
  withdrawMessage: {
    en: 'Anything that you have recorded stays in My works.',
    zh: '你已录制的内容会保留在「我的作品」中。',
  },
  report: { en: 'Report', zh: '举报' },
  seeReport: { en: 'My report', zh: '我的报告' },
  findScene: { en: 'Find a scene', zh: '去选片段' },
  lockedClip: { en: 'This scene is for members.', zh: '这是会员专享片段。' },
  unlock: { en: 'Unlock', zh: '解锁' },
  timeLeft: { en: '{{timeLeft}} left', zh: '剩余 {{timeLeft}}' },
  duration: {
    days: { en: '{{days}} d {{hours}} h', zh: '{{days}} 天 {{hours}} 小时' },
    hours: { en: '{{hours}} h {{minutes}} min', zh: '{{hours}} 小时 {{minutes}} 分' },
    minutes: { en: '{{minutes}} min', zh: '{{minutes}} 分钟' },
  },
  works: {
    title: { en: 'Dub', zh: '作品' },
    cardLabel: {
      en: '{{title}} by {{names}}, score {{score}}',
      zh: '{{names}} 配音的《{{title}}》，{{score}} 分',
    },
    like: { en: 'Like, {{likeCount}}', zh: '点赞，{{likeCount}}' },
    dubThisToo: { en: 'Dub this too', zh: '我也来配' },
    emptyTitle: { en: 'The stage is yours', zh: '舞台等你来' },
    emptyMessage: {
      en: 'Dub a scene and publish it from your report to be the first one here.',
      zh: '完成一段配音，在报告页发布即可。',
    },
  },
  publishing: {
    publish: { en: 'Publish', zh: '发布' },
    unpublish: { en: 'Unpublish', zh: '取消发布' },
    confirmTitle: { en: 'Publish this dub?', zh: '发布这个作品？' },
    confirmMessage: {
      en: 'Other learners can watch it and see your name and score. You can unpublish it at any time.',
      zh: '其他学习者可以观看，并看到你的昵称和总分。你可以随时取消发布。',
    },
    confirm: { en: 'Publish to Community', zh: '发布到社区' },
    published: { en: 'Published to Community.', zh: '已发布到社区。' },
    awaitingPartner: {
      en: 'It goes public when your partner publishes it too.',
      zh: '搭档也同意发布后就会公开。',
    },
    private: { en: 'This dub is private again.', zh: '作品已设为私密。' },
    unavailable: { en: 'This dub is private.', zh: '这个作品仅自己可见。' },
  },
  profile: {
    title: { en: 'Profile', zh: '个人主页' },
    workCount: { en: 'Dubs', zh: '作品' },
    likeCount: { en: 'Likes', zh: '获赞' },
    bestScore: { en: 'Best score', zh: '最高分' },
    dubTogether: { en: 'Dub together', zh: '一起配音' },
    noWorks: { en: 'No published dubs yet', zh: '还没有发布作品' },
    blocked: { en: "You've blocked this learner", zh: '你已屏蔽这位学习者' },
  },
  rankings,
  friends,
  inbox,
  contests,
  jointDubs,
};
