export const studyPlan = {
  title: { en: 'Study plan', zh: '学习计划' },
  streak: { en: '{{streak}}-day streak', zh: '连续 {{streak}} 天' },
  minutes: { en: '{{minutes}} min', zh: '{{minutes}} 分钟' },
  minutesOf: { en: '{{doneMin}} of {{targetMin}} min', zh: '{{doneMin}} / {{targetMin}} 分钟' },
  minutesWithGoal: {
    en: '{{doneMin}} min · goal {{targetMin}} min',
    zh: '已学 {{doneMin}} 分钟 · 目标 {{targetMin}} 分钟',
  },
  dayStates: {
    done: { en: 'Done', zh: '已完成' },
    today: { en: 'Today', zh: '今天' },
    missed: { en: 'Missed', zh: '未完成' },
    paused: { en: 'Paused', zh: '已暂停' },
    upcoming: { en: 'Still to come', zh: '未开始' },
    unplanned: { en: 'Not in the plan', zh: '不在计划内' },
  },
  calendar: {
    previousMonth: { en: 'Previous month', zh: '上个月' },
    nextMonth: { en: 'Next month', zh: '下个月' },
    noStreak: { en: 'Start a streak today', zh: '从今天开始连续打卡' },
    studyRule: {
      en: 'A day counts at {{minutes}} minutes.',
      zh: '学满 {{minutes}} 分钟即算完成一天。',
    },
    doneOtherwise: {
      en: 'Another plan has already earned today. This one counts at {{minutes}} minutes.',
      zh: '今天已通过其他计划打卡。本计划学满 {{minutes}} 分钟即算完成。',
    },
    wordRule: {
      en: 'A day counts when its word cards are done.',
      zh: '学完当天的单词即算完成一天。',
    },
  },
  invitation: {
    title: { en: 'Build a daily habit', zh: '养成每天学习的习惯' },
    message: {
      en: 'Choose what to practise, and get a few short tasks for 20 to 30 minutes a day.',
      zh: '选好想练的内容，每天 20–30 分钟完成几个小任务。',
    },
    action: { en: 'Make a study plan', zh: '制定学习计划' },
  },
  today: {
    title: { en: "Today's plan", zh: '今日计划' },
    noPlan: { en: 'No plan yet', zh: '还没有计划' },
    noPlanHint: { en: 'Set up 20–30 minutes a day', zh: '每天安排 20–30 分钟' },
    toGo_one: { en: '{{count}} minute to go', zh: '还差 {{count}} 分钟' },
    toGo_other: { en: '{{count}} minutes to go', zh: '还差 {{count}} 分钟' },
    done: { en: 'Goal reached', zh: '今日目标达成' },
    doneHint: { en: 'Anything more is a bonus', zh: '多学的都是收获' },
    next: { en: 'Next: {{name}}', zh: '接下来：{{name}}' },
    nextWords_one: { en: 'Next: {{count}} new word', zh: '接下来：{{count}} 个新词' },
    nextWords_other: { en: 'Next: {{count}} new words', zh: '接下来：{{count}} 个新词' },
    ofTarget: { en: 'of {{targetMin}} min', zh: '/ {{targetMin}} 分钟' },
    unit: { en: 'min', zh: '分钟' },
    loadFailed: { en: "Today's plan couldn't be loaded.", zh: '今日计划加载失败。' },
    countingHint: {
      en: "Dubbing counts as pronunciation. Listening counts toward the day's total.",
      zh: '配音计入发音，听力计入当天总时长。',
    },
  },
  modules: {
    words: {
      name: { en: 'Words', zh: '单词' },
      hint: { en: 'Daily cards and tests', zh: '每日卡片和测验' },
      action: { en: 'Study words', zh: '去学单词' },
    },
    alphabet: {
      name: { en: 'Alphabet', zh: '字母' },
      hint: { en: 'Letters and their names', zh: '认读字母' },
      action: { en: 'Study the alphabet', zh: '去学字母' },
    },
    pronunciation: {
      name: { en: 'Pronunciation', zh: '发音' },
      hint: { en: 'Sounds and dubbing', zh: '单音练习和配音' },
      action: { en: 'Practise pronunciation', zh: '去练发音' },
    },
    grammar: {
      name: { en: 'Grammar', zh: '语法' },
      hint: { en: 'Patterns in sentences', zh: '句型和用法' },
      action: { en: 'Study grammar', zh: '去学语法' },
    },
    phonics: {
      name: { en: 'Phonics', zh: '拼读' },
      hint: { en: 'From spelling to sound', zh: '看拼写，会发音' },
      action: { en: 'Study phonics', zh: '去学拼读' },
    },
  },
  presets: {
    firstSteps: {
      name: { en: 'First steps', zh: '零基础入门' },
      hint: { en: 'New to the language', zh: '刚开始学' },
    },
    foundations: {
      name: { en: 'Foundations', zh: '打好基础' },
      hint: { en: 'A bit of everything', zh: '各方面都练一点' },
    },
    speaking: {
      name: { en: 'Speak up', zh: '开口说' },
      hint: { en: 'Sound more natural', zh: '说得更地道' },
    },
    exam: {
      name: { en: 'Exam ready', zh: '备考冲刺' },
      hint: { en: 'Words and accuracy', zh: '词汇和准确度' },
    },
  },
  setup: {
    edit: { en: 'Edit your plan', zh: '修改计划' },
    recommended: { en: 'For you', zh: '推荐' },
    modules: { en: 'What to practise', zh: '练习内容' },
    minutes: { en: 'Time each day', zh: '每天时长' },
    noModule: { en: 'Choose at least one thing to practise.', zh: '请至少选择一项练习内容。' },
    start: { en: 'Start this plan', zh: '开始这个计划' },
    save: { en: 'Save changes', zh: '保存修改' },
    stop: { en: 'Stop my study plan', zh: '停止学习计划' },
    stopQuestion: { en: 'Stop your study plan?', zh: '要停止学习计划吗？' },
    stopMessage: {
      en: 'Your past days keep their ticks. From today, your streak follows your word plan.',
      zh: '以往的打卡都会保留。从今天起，连续天数按单词计划计算。',
    },
    stopConfirm: { en: 'Stop the plan', zh: '停止计划' },
  },
  reminder: {
    title: { en: 'Daily reminder', zh: '每日提醒' },
    hint: { en: "Only on days you haven't finished", zh: '当天完成后不再提醒' },
    time: { en: 'Remind me at', zh: '提醒时间' },
    earlier: { en: 'Earlier', zh: '提前' },
    later: { en: 'Later', zh: '推后' },
    denied: {
      en: 'Notifications are off for Cuebird. Allow them, then try again.',
      zh: 'Cuebird 的通知已关闭，请先允许通知再试。',
    },
    openSettings: { en: 'Settings', zh: '去设置' },
    notificationTitle: { en: "Ready for today's practice?", zh: '今天的练习准备好了' },
    notificationBody: {
      en: 'A few minutes now keeps your words fresh.',
      zh: '花几分钟，让学过的词记得更牢。',
    },
  },
};
