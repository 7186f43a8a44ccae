export const report = {
  title: { en: 'Your report', zh: '配音报告' },
  overall: { en: 'Overall', zh: '总分' },
  original: { en: 'Original', zh: '原声' },
  mine: { en: 'Mine', zh: '我的' },
  you: { en: 'You', zh: '你的' },
  melody: { en: 'Melody', zh: '旋律' },
  lineByLine: { en: 'Line by line', zh: '逐句得分' },
  lineNumber: { en: 'Line {{number}}', zh: '第 {{number}} 句' },
  lineLabel: { en: '{{text}} Score {{score}}', zh: '{{text}} {{score}} 分' },
  pitchChartLabel: {
    en: 'Your pitch against the original, score {{score}}',
    zh: '你的音高与原声对比，{{score}} 分',
  },
  pausedAfter: {
    en: '{{seconds}} s pause after “{{word}}”',
    zh: '在“{{word}}”后停顿 {{seconds}} 秒',
  },
  omitted: { en: 'Not heard: {{words}}', zh: '漏读：{{words}}' },
  practiseSounds: { en: 'Practise sounds', zh: '专项练音' },
  preparing: { en: 'One moment', zh: '请稍候' },
  seeContest: { en: 'See contest', zh: '查看比赛' },
  seeJointDub: { en: 'See joint dub', zh: '查看合配' },
  dubAgain: { en: 'Dub again', zh: '再配一次' },
  copiedTake: {
    en: "A take matches the original recording exactly, so this dub isn't ranked.",
    zh: '有录音与原声完全一致，因此这个作品不参与排名。',
  },
  removed: {
    en: 'A moderator removed this dub from Community. Only you can see it.',
    zh: '这个作品已被管理员从社区下架，仅你自己可见。',
  },
  bandsNote: {
    en: 'Bands follow the style of school speaking exams. They are not an official result.',
    zh: '等级参考学校口语考试的评分方式，不代表官方成绩。',
  },
  dimensions: {
    accuracy: { en: 'Accuracy', zh: '准确度' },
    fluency: { en: 'Fluency', zh: '流利度' },
    completeness: { en: 'Completeness', zh: '完整度' },
    intonation: { en: 'Intonation', zh: '语调' },
  },
  bands: {
    excellent: { en: 'Excellent', zh: '优秀' },
    good: { en: 'Good', zh: '良好' },
    pass: { en: 'Pass', zh: '合格' },
    keepPractising: { en: 'Keep practising', zh: '继续加油' },
  },
  descriptors: {
    overall: {
      excellent: {
        en: 'Clear, smooth and complete. You own this scene.',
        zh: '清晰、流畅又完整，这个片段你拿下了。',
      },
      good: {
        en: 'Easy to follow, with a few sounds to polish.',
        zh: '很容易听懂，还有几个音可以打磨。',
      },
      pass: {
        en: 'Your meaning comes through. Another try will lift it.',
        zh: '意思表达出来了，再练一次会更好。',
      },
      keepPractising: {
        en: 'A start! Play each line slowly, then try again.',
        zh: '已经开了个头！先慢速听每一句，再试一次。',
      },
    },
    accuracy: {
      excellent: { en: 'Sounds are clear and precise throughout.', zh: '发音清晰准确。' },
      good: {
        en: 'Most sounds are clear; slips do not get in the way.',
        zh: '大部分发音清晰，个别失误不影响理解。',
      },
      pass: {
        en: 'Understandable, though several sounds are unclear.',
        zh: '基本能听懂，但有些音不够清楚。',
      },
      keepPractising: { en: 'Many sounds are hard to recognise.', zh: '较多发音难以辨认。' },
    },
    fluency: {
      excellent: {
        en: 'A natural pace, with pauses only where they belong.',
        zh: '语速自然，停顿得当。',
      },
      good: { en: 'Mostly smooth, with little hesitation.', zh: '整体流畅，很少犹豫。' },
      pass: { en: 'Pauses or an uneven pace break the flow.', zh: '停顿或语速不均影响了连贯性。' },
      keepPractising: { en: 'Frequent pauses make it hard to follow.', zh: '停顿较多，不够连贯。' },
    },
    completeness: {
      excellent: { en: 'All or nearly all words are there.', zh: '内容完整，几乎没有遗漏。' },
      good: { en: 'A few words are missing.', zh: '漏读了少数单词。' },
      pass: { en: 'Parts of some lines are missing.', zh: '部分句子不完整。' },
      keepPractising: { en: 'Much of the script was not heard.', zh: '较多内容没有读出来。' },
    },
    intonation: {
      excellent: {
        en: 'Your voice rises and falls with the original.',
        zh: '语调起伏与原声一致。',
      },
      good: { en: 'The tune is close to the original.', zh: '语调与原声比较接近。' },
      pass: {
        en: 'Some rises and falls are missing or misplaced.',
        zh: '部分升降调缺失或位置不对。',
      },
      keepPractising: {
        en: 'The tune is flat or far from the original.',
        zh: '语调偏平，或与原声差别较大。',
      },
    },
  },
  weakPoints: {
    title: { en: 'Sounds to work on', zh: '需要加强的发音' },
    none: {
      en: 'No weak sound in the words that we heard.',
      zh: '听到的单词里没有发现薄弱的发音。',
    },
    tooFewWords: {
      en: 'We heard too few of the words to judge your sounds.',
      zh: '听到的单词太少，暂时无法判断发音。',
    },
    rowLabel: { en: 'Sound {{sound}}, score {{score}}', zh: '发音 {{sound}}，{{score}} 分' },
    hint: { en: 'Tap for advice', zh: '点按查看建议' },
    compare: {
      en: 'Hear “{{word}}”: the original, then you',
      zh: '对比“{{word}}”的原声和你的发音',
    },
    heardAs: { en: 'Heard as {{sound}}', zh: '听起来像 {{sound}}' },
    unclear: { en: 'Not quite clear', zh: '不够清楚' },
    times_one: { en: 'once', zh: '1 次' },
    times_other: { en: '{{count}} times', zh: '{{count}} 次' },
    showAll: { en: 'Show all {{count}} sounds', zh: '查看全部 {{count}} 个发音' },
    practise: { en: 'Practise {{sound}}', zh: '练习 {{sound}}' },
    howToMakeIt: { en: 'How to make it', zh: '发音方法' },
    inYourDub: { en: 'In your dub', zh: '你的配音里' },
    alsoIn: { en: 'Also in', zh: '更多例词' },
  },
  mix: {
    watch: { en: 'Watch your dub', zh: '观看你的配音' },
    mixing: { en: 'Mixing your dub…', zh: '正在合成配音…' },
    unavailable: { en: "The video isn't available", zh: '视频暂不可用' },
    gain_one: { en: '{{count}} point above your last try', zh: '比上次高 {{count}} 分' },
    gain_other: { en: '{{count}} points above your last try', zh: '比上次高 {{count}} 分' },
    share: { en: 'Share your dub', zh: '分享配音' },
    shareFailed: {
      en: "The video couldn't be shared. Check your connection.",
      zh: '分享失败，请检查网络。',
    },
  },
  nextSteps: {
    retry: { en: 'Try for a higher score', zh: '挑战更高分' },
    continueSeries: { en: 'Go on with the series', zh: '继续这部剧集' },
    anotherClip: { en: 'Try something new', zh: '换个片段试试' },
  },
  locked: {
    title: { en: 'The full report', zh: '完整报告' },
    subScores: { en: 'Accuracy, fluency and completeness', zh: '准确度、流利度和完整度' },
    intonation: { en: 'Your pitch beside the original', zh: '你的语调与原声对比' },
    lines: { en: 'Pauses and missed words in each line', zh: '每句的停顿和漏读' },
    moreSounds_one: {
      en: '{{count}} more sound to work on',
      zh: '另外 {{count}} 个需要加强的发音',
    },
    moreSounds_other: {
      en: '{{count}} more sounds to work on',
      zh: '另外 {{count}} 个需要加强的发音',
    },
    action: { en: 'Unlock the full report', zh: '解锁完整报告' },
  },
  unsent: {
    title: { en: 'Your dub is saved', zh: '配音已保存' },
    message: {
      en: "It will be scored and mixed when you're back online. You'll find it in My works.",
      zh: '联网后会自动评分和合成，可在「我的作品」中查看。',
    },
  },
  scoring: {
    title: { en: 'Still listening…', zh: '还在评分…' },
    message: {
      en: 'Some lines are waiting for their score. You can leave: the report will be in My works.',
      zh: '还有几句在等待评分。你可以先离开，稍后在「我的作品」中查看报告。',
    },
  },
  reopened: {
    title: { en: 'A line needs another take', zh: '有一句需要重新录制' },
    message: {
      en: "We couldn't hear you in every line. Your other takes are safe.",
      zh: '有的台词没有听到你的声音，其他录音都还在。',
    },
    action: { en: 'Back to the Studio', zh: '返回配音' },
  },
  works: {
    title: { en: 'My works', zh: '我的作品' },
    drafts: { en: 'Drafts', zh: '草稿' },
    finished: { en: 'Finished', zh: '已完成' },
    draftProgress: {
      en: '{{recorded}} of {{total}} recorded',
      zh: '已录 {{recorded}} / {{total}} 句',
    },
    published: { en: 'Published', zh: '已发布' },
    scoring: { en: 'Being scored', zh: '评分中' },
    removed: { en: 'Removed', zh: '已下架' },
    unsent_one: {
      en: "A finished dub will appear here when you're back online.",
      zh: '有 1 个已完成的配音，联网后会显示在这里。',
    },
    unsent_other: {
      en: "{{count}} finished dubs will appear here when you're back online.",
      zh: '有 {{count}} 个已完成的配音，联网后会显示在这里。',
    },
    emptyTitle: { en: 'No finished dubs yet', zh: '还没有完成的配音' },
    emptyMessage: {
      en: 'Each dub that you finish stays here with its report.',
      zh: '完成的配音和报告都会保存在这里。',
    },
    findScene: { en: 'Find a scene', zh: '去选片段' },
    noReport: { en: 'Your reports will open here', zh: '配音报告会显示在这里' },
    deleteLabel: { en: 'Delete {{title}}', zh: '删除 {{title}}' },
    deleteTitle: { en: 'Delete this dub?', zh: '删除这个配音？' },
    deleteMessage: {
      en: "Its recordings, video and report are deleted too, and a joint dub or contest that it belongs to ends. This can't be undone.",
      zh: '录音、视频和报告会一并删除，所属的合配或比赛也会结束，且无法恢复。',
    },
  },
};
