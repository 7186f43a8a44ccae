import type { LocalizedText } from '@cuebird/domain/languages';
import type { WorkErrorCode } from '@cuebird/domain/works/errorCodes';

export const workErrors: Record<WorkErrorCode, LocalizedText> = {
  audioUnreadable: {
    en: 'This recording is damaged. Please record it again.',
    zh: '这段录音已损坏，请重新录制。',
  },
  takeTooLong: { en: 'A recording can last 60 seconds at most.', zh: '每段录音最长 60 秒。' },
  lineNotRecordable: { en: "This line isn't part of your dub.", zh: '这句台词不属于你的配音。' },
  speakerUnknown: { en: "This character isn't in the scene.", zh: '这个角色不在该片段中。' },
  textNotPronounceable: { en: "There's nothing to pronounce here.", zh: '这里没有可朗读的内容。' },
  linesUnrecorded: { en: 'Some lines still need recording.', zh: '还有台词没有录制。' },
  workAlreadyFinished: { en: 'This dub was already finished.', zh: '这个配音已经完成了。' },
  idConflict: {
    en: "This couldn't be saved. Please start it again.",
    zh: '保存失败，请重新开始。',
  },
};
