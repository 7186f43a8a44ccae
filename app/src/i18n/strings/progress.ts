export const progress = {
  title: { en: 'Report Center', zh: '学习报告' },
  previousWeek: { en: 'Previous week', zh: '上一周' },
  nextWeek: { en: 'Next week', zh: '下一周' },
  none: { en: 'none', zh: '暂无' },
  totals: {
    minutes: { en: 'Minutes', zh: '分钟' },
    score: { en: 'Avg. score', zh: '平均分' },
    words: { en: 'Words', zh: '单词' },
  },
  change: {
    up: { en: '{{amount}} more than the week before', zh: '比前一周多 {{amount}}' },
    down: { en: '{{amount}} less than the week before', zh: '比前一周少 {{amount}}' },
  },
  charts: {
    minutes: { en: 'Minutes a day', zh: '每日时长' },
    goal: { en: '- - Goal {{minutes}}', zh: '- - 目标 {{minutes}}' },
    score: { en: 'Average score', zh: '平均得分' },
    byWeek: { en: 'Week by week', zh: '按周' },
    noScore: {
      en: 'Finish a dub and its score appears here.',
      zh: '完成一次配音，得分就会出现在这里。',
    },
    words: { en: 'Words learned', zh: '新学单词' },
    previousWords: { en: '{{wordCount}} the week before', zh: '前一周 {{wordCount}} 个' },
  },
  level: {
    title: { en: 'Level', zh: '等级' },
    since: { en: '{{level}} since {{date}}', zh: '{{date}}起为 {{level}}' },
    unknown: { en: 'Not checked yet', zh: '尚未测定' },
    test: { en: 'Find my level', zh: '测测我的等级' },
    retest: { en: 'Check my level again', zh: '重新测定等级' },
  },
  sounds: {
    title: { en: 'Your sounds', zh: '我的发音' },
    improved: { en: 'Improved', zh: '有进步' },
    weak: { en: 'Still needs work', zh: '仍需练习' },
    previous: { en: '{{score}} the week before', zh: '前一周 {{score}} 分' },
    none: {
      en: 'No sound stands out this week. The more lines you say, the more shows up here.',
      zh: '本周没有特别突出的音。读得越多，这里的分析就越丰富。',
    },
    practise: { en: 'Practise sounds', zh: '练习发音' },
  },
  firstWeek: {
    title: { en: 'Your first week starts here', zh: '第一周，从这里开始' },
    message: {
      en: 'Your minutes, scores and new words will grow into charts on this page.',
      zh: '时长、得分和新词都会在这里变成图表。',
    },
    dub: { en: 'Dub a scene', zh: '配一段音' },
    dubHint: { en: 'Get your first score', zh: '拿到第一个分数' },
    words: { en: 'Learn a few words', zh: '学几个单词' },
    wordsHint: { en: 'Five a day is a start', zh: '每天五个就是好的开始' },
  },
};
