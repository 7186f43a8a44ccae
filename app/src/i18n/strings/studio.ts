export const studio = {
  finish: { en: 'Finish', zh: '完成' },
  linesToGo_one: { en: '{{count}} line to go', zh: '还剩 {{count}} 句' },
  linesToGo_other: { en: '{{count}} lines to go', zh: '还剩 {{count}} 句' },
  linePosition: { en: 'Line {{number}} of {{total}}', zh: '第 {{number}} 句，共 {{total}} 句' },
  pagePosition: { en: 'Page {{number}} of {{total}}', zh: '第 {{number}} 页，共 {{total}} 页' },
  lineLabel: {
    unrecorded: { en: 'Line {{number}}, not recorded', zh: '第 {{number}} 句，未录制' },
    unscored: {
      en: 'Line {{number}}, recorded, no score yet',
      zh: '第 {{number}} 句，已录制，暂无得分',
    },
    scored: { en: 'Line {{number}}, score {{score}}', zh: '第 {{number}} 句，{{score}} 分' },
  },
  toRecord: { en: 'To record', zh: '待录制' },
  previous: { en: 'Back', zh: '上一句' },
  previousLine: { en: 'Previous line', zh: '上一句' },
  next: { en: 'Next', zh: '下一句' },
  nextLine: { en: 'Next line', zh: '下一句' },
  upNext: { en: 'Up next', zh: '接下来' },
  original: { en: 'Original', zh: '原声' },
  you: { en: 'You', zh: '你的' },
  myTake: { en: 'My take', zh: '回放' },
  record: { en: 'Record', zh: '录音' },
  recordAgain: { en: 'Record again', zh: '重新录音' },
  stop: { en: 'Stop', zh: '停止' },
  retry: { en: 'Retry', zh: '重试' },
  details: { en: 'Details', zh: '详情' },
  getReady: { en: 'Get ready…', zh: '准备…' },
  speakNow: { en: 'Speak now', zh: '请开口' },
  singNow: { en: 'Sing now', zh: '开始唱' },
  scoring: { en: 'Scoring', zh: '评分中' },
  score: { en: 'Score {{score}}', zh: '{{score}} 分' },
  playSlowly: { en: 'Play slowly', zh: '慢速播放' },
  playAtNormalSpeed: { en: 'Play at normal speed', zh: '正常速度播放' },
  restoreTake: { en: 'Use my earlier take ({{score}})', zh: '恢复之前的录音（{{score}} 分）' },
  firstLineHint: {
    en: 'Listen, tap Record, and speak after the count. Tap any word to save it.',
    zh: '先听原声，再点录音，倒数结束后开口。点任意单词可加入生词本。',
  },
  headphonesHint: {
    en: 'Wear headphones, so that the music stays out of your recording.',
    zh: '建议戴上耳机，避免伴奏被录进去。',
  },
  recordingFailed: {
    en: "The recording didn't work. Is another app using the microphone?",
    zh: '录音失败。是否有其他应用正在使用麦克风？',
  },
  saveFailed: {
    en: "This take couldn't be saved. Free some space and record it again.",
    zh: '录音保存失败，请清理存储空间后重新录制。',
  },
  voiceMissing: {
    en: "To hear this line, install a voice for the language in your device's speech settings.",
    zh: '请先在系统的语音设置中安装这门语言的语音，才能听到朗读。',
  },
  noSpeech: {
    title: { en: "We couldn't hear you", zh: '没有听到你的声音' },
    message: { en: 'Move closer to the microphone and try again.', zh: '请靠近麦克风再试一次。' },
    previousKept: { en: 'Your previous take still counts.', zh: '已为你保留上一次的录音。' },
  },
  unscored: {
    title: { en: 'Saved, not scored yet', zh: '已保存，暂未评分' },
    message: {
      en: "Carry on. We'll score it as soon as we can.",
      zh: '可以继续配音，我们会尽快补上评分。',
    },
  },
  tip: {
    soundedLike: {
      en: 'In “{{word}}”, {{sound}} sounded like {{heard}}.',
      zh: '“{{word}}”里的 {{sound}} 听起来像 {{heard}}。',
    },
    unclearSound: {
      en: 'Make the {{sound}} in “{{word}}” clearer.',
      zh: '“{{word}}”里的 {{sound}} 可以更清楚。',
    },
    omittedTitle: { en: "We didn't hear “{{word}}”.", zh: '没有听到“{{word}}”。' },
    omittedMessage: {
      en: 'Give every word its moment, even the small ones.',
      zh: '每个词都要读出来，短词也别漏掉。',
    },
    unfinishedTitle: {
      en: 'We missed the rest, from “{{word}}”.',
      zh: '从“{{word}}”开始没有听到。',
    },
    unfinishedMessage: {
      en: 'Say the whole line. The recording stops by itself.',
      zh: '请把整句说完，录音会自动停止。',
    },
    mismatchTitle: { en: "That didn't sound like these words.", zh: '听起来和原文不太一样。' },
    mismatchMessage: { en: 'Listen once more, then try again.', zh: '再听一遍，然后重新试试。' },
    clearTitle: { en: 'Beautifully clear!', zh: '非常清晰！' },
    clearMessage: { en: 'Every sound came through.', zh: '每个音都读到位了。' },
  },
  microphone: {
    title: { en: "Cuebird can't hear you", zh: 'Cuebird 听不到你的声音' },
    message: {
      en: 'Allow the microphone in Settings to record your lines. You can still watch and listen.',
      zh: '请在设置中允许使用麦克风，才能录制台词。你仍然可以观看和收听。',
    },
    openSettings: { en: 'Open Settings', zh: '打开设置' },
    justListen: { en: 'Just listen for now', zh: '先听一听' },
  },
  locked: {
    title: { en: 'This scene is for members', zh: '这是会员专享片段' },
    message: {
      en: 'Members dub every scene and get the full report.',
      zh: '会员可以为所有片段配音，并查看完整报告。',
    },
    action: { en: 'See membership', zh: '了解会员' },
  },
};
