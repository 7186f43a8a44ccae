import type { LocalizedText } from '@cuebird/domain/languages';
import type { UploadErrorCode } from '@cuebird/domain/uploads/errorCodes';

export const uploadErrors: Record<UploadErrorCode, LocalizedText> = {
  subtitlesUnreadable: {
    en: 'No timed lines were found in this file. Choose an SRT, WebVTT, ASS or LRC file.',
    zh: '这个文件里没有带时间的字幕。请选择 SRT、WebVTT、ASS 或 LRC 文件。',
  },
  uploadTooLarge: {
    en: 'This is too large. The limit is 500 MB for video, and 100 MB for audio or a picture book.',
    zh: '文件太大了。视频上限为 500 MB，音频和绘本上限为 100 MB。',
  },
  storageQuotaExceeded: {
    en: "There isn't room for this in your storage. Delete an older upload first.",
    zh: '你的存储空间不足，请先删除一些旧的上传。',
  },
  tooManyPages: { en: 'A picture book can have up to 100 pages.', zh: '绘本最多 100 页。' },
  mediaTooLong: { en: 'An upload can be up to 60 minutes long.', zh: '时长不能超过 60 分钟。' },
  linesPastEnd: {
    en: 'Some lines start after the file ends. Shift the times or remove those lines.',
    zh: '有台词在文件结束后才开始。请平移时间或删除这些台词。',
  },
  coverUnreadable: {
    en: 'Choose a JPEG, PNG or WebP picture.',
    zh: '请选择 JPEG、PNG 或 WebP 图片。',
  },
  uploadNotReviewable: {
    en: "This upload isn't ready for review yet.",
    zh: '这个上传还不能审核。',
  },
  uploadEdited: {
    en: 'The creator has just edited this upload. Please look at it again.',
    zh: '创作者刚刚修改了内容，请重新查看。',
  },
  reportsAlreadyResolved: {
    en: 'This report has already been dealt with.',
    zh: '这条举报已经处理过了。',
  },
};
