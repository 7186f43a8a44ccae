import { wordBookErrors } from '../errors/wordBookErrors';

export const notebook = {
  title: { en: 'Notebook', zh: '生词本' },
  tileCount_one: { en: '{{count, number}} saved word', zh: '已收藏 {{count, number}} 个词' },
  tileCount_other: { en: '{{count, number}} saved words', zh: '已收藏 {{count, number}} 个词' },
  tileEmpty: { en: 'No words yet', zh: '还没有生词' },
  added: { en: 'Added “{{text}}” to your notebook', zh: '已将“{{text}}”加入生词本' },
  addedMany: { en: 'Added {{count}} words to your notebook', zh: '已将 {{count}} 个词加入生词本' },
  duplicate: { en: '“{{text}}” is already in your notebook', zh: '“{{text}}”已在生词本中' },
  removed: { en: 'Deleted “{{text}}”', zh: '已删除“{{text}}”' },
  full: wordBookErrors.notebookFull,
  unusable: { en: "That can't be saved as a word.", zh: '这段文字无法作为单词保存。' },
  add: { en: 'Add to notebook', zh: '加入生词本' },
  saved: { en: 'In your notebook', zh: '已在生词本' },
  search: { en: 'Search your notebook', zh: '搜索生词本' },
  filters: {
    learning: { en: 'Learning {{count, number}}', zh: '学习中 {{count, number}}' },
    mastered: { en: 'Mastered {{count, number}}', zh: '已掌握 {{count, number}}' },
  },
  review: { en: 'Review as cards', zh: '用卡片复习' },
  markMastered: { en: 'I know it', zh: '标为已掌握' },
  markLearning: { en: 'Learn again', zh: '重新学习' },
  markWordMastered: { en: 'Mark {{text}} as mastered', zh: '将 {{text}} 标为已掌握' },
  markWordLearning: { en: 'Learn {{text}} again', zh: '重新学习 {{text}}' },
  mastered: { en: '“{{text}}” moved to Mastered', zh: '“{{text}}”已移到“已掌握”' },
  unmastered: { en: '“{{text}}” moved to Learning', zh: '“{{text}}”已移到“学习中”' },
  replay: { en: 'Replay the line', zh: '重听这句' },
  sourceTitle: { en: 'From {{title}}', zh: '出自《{{title}}》' },
  sourceLine: { en: 'Where you met it', zh: '原句' },
  meaningPending: {
    en: "The meaning will appear once you're online.",
    zh: '联网后即可显示释义。',
  },
  empty: {
    title: { en: 'Your notebook is empty', zh: '生词本还是空的' },
    message: {
      en: 'Tap any word in a subtitle, and it is saved here with its line.',
      zh: '点一下字幕里的任意单词，它就会连同原句保存到这里。',
    },
    action: { en: 'Find a scene', zh: '去找一个片段' },
    learning: { en: 'You have mastered them all', zh: '全部掌握了' },
    mastered: { en: 'No mastered words yet', zh: '还没有已掌握的单词' },
    masteredMessage: {
      en: 'Tick a word when you know it well.',
      zh: '记熟一个词后，给它打个勾吧。',
    },
  },
};
