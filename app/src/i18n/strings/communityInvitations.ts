const endedStatuses = {
  expired: { en: 'Expired', zh: '已过期' },
  declined: { en: 'Declined', zh: '已拒绝' },
  cancelled: { en: 'Withdrawn', zh: '已撤回' },
};

export const contests = {
  title: { en: 'Contest', zh: '配音比赛' },
  lobby: {
    title: { en: 'Lobby', zh: '挑战大厅' },
    empty: { en: 'No open challenges', zh: '暂时没有公开挑战' },
  },
  mine: {
    title: { en: 'My contests', zh: '我的比赛' },
    empty: { en: 'No contests yet', zh: '还没有参加过比赛' },
  },
  start: { en: 'Start a contest', zh: '发起比赛' },
  startHint: {
    en: 'Open a scene and tap Challenge to take on a friend, or anyone.',
    zh: '打开一个片段，点「挑战」，就能和好友或任何人比一场。',
  },
  challenge: { en: 'Challenge', zh: '挑战' },
  sheetTitle: { en: 'Who will you challenge?', zh: '你想挑战谁？' },
  rules: {
    en: 'One entry each within 48 hours, hidden until both are in. The higher score wins; a tie goes to whoever finished first.',
    zh: '48 小时内每人提交一次，双方都提交后才揭晓。总分高者获胜，同分则先完成者获胜。',
  },
  postOpen: { en: 'Post an open challenge', zh: '发起公开挑战' },
  record: { en: 'Record entry', zh: '录制参赛' },
  rematch: { en: 'Rematch', zh: '再比一场' },
  tryAgain: { en: 'Challenge again', zh: '重新挑战' },
  challengeAnyone: { en: 'Challenge anyone', zh: '发起公开挑战' },
  entryIn: { en: 'Entry is in', zh: '已提交' },
  noEntry: { en: 'No entry', zh: '未提交' },
  yourEntry: { en: 'Your entry', zh: '我的作品' },
  theirEntry: { en: 'Their entry', zh: '对方作品' },
  lineByLine: { en: 'Line by line', zh: '逐句对比' },
  statuses: {
    ...endedStatuses,
    open: { en: 'Open challenge', zh: '公开挑战' },
    challenged: { en: "You're challenged", zh: '收到挑战' },
    yourTurn: { en: 'Your turn', zh: '轮到你了' },
    waiting: { en: 'Waiting for your opponent', zh: '等待对手' },
    won: { en: 'You won!', zh: '你赢了！' },
    lost: { en: 'Not this time', zh: '惜败' },
    noWinner: { en: 'No winner', zh: '无人获胜' },
  },
  outcomes: {
    margin_one: { en: 'Decided by {{count}} point', zh: '相差 {{count}} 分' },
    margin_other: { en: 'Decided by {{count}} points', zh: '相差 {{count}} 分' },
    tie: { en: 'Equal scores, so the earlier finish wins', zh: '同分，先完成者获胜' },
    onlyEntry: { en: 'This contest has only one entry', zh: '本场比赛只有一个作品' },
    copied: {
      en: "A copy of the original recording can't win",
      zh: '与原声完全一致的录音不能获胜',
    },
    noResult: { en: 'This contest ended without a result', zh: '本场比赛没有结果' },
  },
};

export const jointDubs = {
  title: { en: 'Joint dub', zh: '合作配音' },
  listTitle: { en: 'Joint dubs', zh: '合作配音' },
  emptyTitle: { en: 'No joint dubs yet', zh: '还没有合作配音' },
  emptyMessage: {
    en: 'Open a scene with two characters and tap Invite friend.',
    zh: '打开一个双人片段，点「邀请好友」。',
  },
  inviteFriend: { en: 'Invite friend', zh: '邀请好友' },
  invite: { en: 'Invite', zh: '邀请' },
  sheetTitle: { en: 'Dub it together', zh: '一起配音' },
  yourRole: { en: 'You play', zh: '你的角色' },
  friendRole: { en: 'Your friend plays', zh: '好友的角色' },
  whoPlays: { en: 'Who plays {{speaker}}?', zh: '谁来演 {{speaker}}？' },
  record: { en: 'Record part', zh: '录制台词' },
  expiresIn: { en: 'The invitation expires in {{timeLeft}}', zh: '邀请将在 {{timeLeft}}后过期' },
  rules: {
    en: 'You each record one role in your own time and get your own report. The video goes public only if you both publish it.',
    zh: '你们各自抽时间录制一个角色，各得一份报告。两人都同意发布后，视频才会公开。',
  },
  statuses: {
    ...endedStatuses,
    invited: { en: "You're invited", zh: '收到邀请' },
    yourTurn: { en: 'Your turn', zh: '轮到你了' },
    waiting: { en: 'Waiting for your friend', zh: '等待好友' },
    ready: { en: 'Both parts are in', zh: '双方都已完成' },
  },
};
