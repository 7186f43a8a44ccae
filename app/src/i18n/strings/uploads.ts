import { uploadForm } from './uploadForm';

export const uploads = {
  ...uploadForm,
  title: { en: 'Creation Center', zh: '创作中心' },
  myUploads: { en: 'My uploads', zh: '我的上传' },
  storageUsed: { en: 'Storage used', zh: '已用空间' },
  byteShare: { en: '{{part}} of {{total}}', zh: '{{part}} / {{total}}' },
  lineCount_one: { en: '{{count}} line', zh: '{{count}} 句' },
  lineCount_other: { en: '{{count}} lines', zh: '{{count}} 句' },
  pageCount_one: { en: '{{count}} page', zh: '{{count}} 页' },
  pageCount_other: { en: '{{count}} pages', zh: '{{count}} 页' },
  sceneNumber: { en: 'Scene {{number}}', zh: '片段 {{number}}' },
  empty: {
    title: { en: 'Dub anything you like', zh: '想配什么，就传什么' },
    message: {
      en: 'Add a video and its subtitles, and Cuebird turns it into a clip with a score for every line.',
      zh: '上传视频和字幕，Cuebird 会把它做成可以逐句评分的配音片段。',
    },
    list: {
      en: 'Nothing here yet. Choose a type above to start.',
      zh: '还没有上传内容。在上方选择一种类型开始吧。',
    },
  },
  types: {
    video: {
      name: { en: 'Video', zh: '视频' },
      result: { en: 'A clip to dub', zh: '做成配音片段' },
      create: { en: 'New video', zh: '上传视频' },
      use: { en: 'Dub it', zh: '去配音' },
      coverHint: { en: 'Optional. Otherwise a frame is used', zh: '选填，默认截取一帧画面' },
    },
    short: {
      name: { en: 'Short video', zh: '短视频' },
      result: { en: 'For the Feed', zh: '发布到短视频' },
      create: { en: 'New short video', zh: '上传短视频' },
      use: { en: 'Watch it', zh: '去观看' },
      coverHint: { en: 'Optional. Otherwise a frame is used', zh: '选填，默认截取一帧画面' },
    },
    audio: {
      name: { en: 'Audio', zh: '音频' },
      result: { en: 'A Listen episode', zh: '做成听力节目' },
      create: { en: 'New audio', zh: '上传音频' },
      use: { en: 'Listen', zh: '去收听' },
      coverHint: { en: 'Optional', zh: '选填' },
    },
    picturebook: {
      name: { en: 'Picture book', zh: '绘本' },
      result: { en: 'Pages to read aloud', zh: '逐页朗读评分' },
      create: { en: 'New picture book', zh: '上传绘本' },
      use: { en: 'Read it aloud', zh: '去朗读' },
      coverHint: { en: 'Optional. Otherwise page 1 is used', zh: '选填，默认使用第 1 页' },
    },
  },
  states: {
    uploading: { en: 'Uploading', zh: '上传中' },
    processing: { en: 'Processing', zh: '处理中' },
    failed: { en: 'Failed', zh: '处理失败' },
    pending: { en: 'Pending review', zh: '待审核' },
    approved: { en: 'Approved', zh: '已通过' },
    rejected: { en: 'Rejected', zh: '未通过' },
  },
  stateMessages: {
    uploading: {
      en: 'Carry on learning while it uploads. If the connection drops or you close Cuebird, it resumes where it stopped.',
      zh: '上传时可以继续学习。即使断网或退出 Cuebird，之后也会从中断处继续。',
    },
    processing: {
      en: 'Your file has arrived. Cuebird is converting it and preparing each line. You can close the app.',
      zh: '文件已收到，正在转换并准备每一句台词。现在可以退出应用。',
    },
    failed: {
      en: "Cuebird couldn't prepare this upload. Your title and lines are saved.",
      zh: '处理没有成功，标题和台词都已保留。',
    },
    pending: {
      en: 'You can use it now. Other learners will see it once a moderator approves it.',
      zh: '你现在就可以使用。审核通过后，其他学习者也能看到。',
    },
    approved: {
      en: "It's public. Every learner of this language can find it.",
      zh: '已公开，学习这门语言的人都能找到它。',
    },
    rejected: {
      en: 'Only you can use it. Edit it to send it for review again.',
      zh: '目前只有你能使用，修改后会重新审核。',
    },
  },
  stages: {
    upload: { en: 'Upload', zh: '上传' },
    prepare: { en: 'Prepare', zh: '处理' },
    review: { en: 'Review', zh: '审核' },
    public: { en: 'Public', zh: '公开' },
  },
  failures: {
    mediaUnreadable: {
      en: "This file is damaged, or isn't video or audio that Cuebird reads. Use MP4, MOV, MKV, WebM, MP3, M4A or WAV.",
      zh: '文件已损坏，或不是支持的音视频格式。请使用 MP4、MOV、MKV、WebM、MP3、M4A 或 WAV。',
    },
    videoTrackMissing: {
      en: 'This file has no picture. Choose a video, or upload it as Audio.',
      zh: '这个文件没有画面。请选择视频，或改用“音频”类型上传。',
    },
    audioTrackMissing: {
      en: 'This file has no sound. Choose an MP3, M4A or WAV file.',
      zh: '这个文件没有声音。请选择 MP3、M4A 或 WAV 文件。',
    },
    backgroundUnreadable: {
      en: "The background track isn't audio that Cuebird reads. Use MP3, M4A or WAV, or leave it out.",
      zh: '背景音轨无法读取。请使用 MP3、M4A 或 WAV，也可以不添加。',
    },
    linesNotPronounceable: {
      en: 'No line has words to say in the chosen language. Check the lines and the language.',
      zh: '台词里没有所选语言的词语。请检查台词和语言。',
    },
    processingError: {
      en: 'Something went wrong on our side. Your file is saved, so you can try again.',
      zh: '服务器出了点问题。文件已保存，可以直接重试。',
    },
    mediaTooLong: {
      en: 'This runs for {{duration}}, and the limit is 60 minutes. Choose a shorter file.',
      zh: '时长为 {{duration}}，超过了 60 分钟的上限。请选择更短的文件。',
    },
    linesPastEnd: {
      en: 'Some lines start after the file ends at {{duration}}. Shift the times or remove those lines.',
      zh: '文件在 {{duration}} 就结束了，但有台词在这之后才开始。请平移时间或删除这些台词。',
    },
    pageUnreadable: {
      en: "Page {{pageNumber}} isn't a picture that Cuebird reads. Use JPEG, PNG or WebP.",
      zh: '第 {{pageNumber}} 页的图片无法读取。请使用 JPEG、PNG 或 WebP。',
    },
  },
  transfer: {
    progress: { en: 'Upload progress', zh: '上传进度' },
    sending: { en: '{{percent}}%', zh: '{{percent}}%' },
    paused: { en: 'Paused at {{percent}}%', zh: '已暂停，{{percent}}%' },
    waiting: { en: 'Waiting for a connection', zh: '等待网络连接' },
    pause: { en: 'Pause upload', zh: '暂停上传' },
    resume: { en: 'Resume upload', zh: '继续上传' },
    fileMissing: {
      en: "The file isn't on this device. Finish on the device you started with, or cancel and upload it again.",
      zh: '文件不在这台设备上。请在原来的设备上完成上传，或取消后重新上传。',
    },
  },
  detail: {
    title: { en: 'Your upload', zh: '上传详情' },
    cause: { en: 'What went wrong', zh: '失败原因' },
    reason: { en: "The moderator's reason", zh: '审核意见' },
    scenes: { en: 'Scenes', zh: '片段' },
    retry: { en: 'Try again', zh: '重试' },
    fixLines: { en: 'Fix the lines', zh: '修改台词' },
    chooseAnotherFile: { en: 'Choose another file', zh: '重新选择文件' },
    edit: { en: 'Edit', zh: '编辑' },
    editHint: { en: 'Title, cover and text', zh: '标题、封面和文字' },
    keep: { en: 'Keep it', zh: '保留' },
  },
  cancel: {
    action: { en: 'Cancel upload', zh: '取消上传' },
    title: { en: 'Cancel this upload?', zh: '要取消上传吗？' },
    message: {
      en: "What has been sent so far is deleted, with your lines. Your original file isn't touched.",
      zh: '已上传的部分和台词会被删除，你的原始文件不受影响。',
    },
    done: { en: 'Upload cancelled', zh: '已取消上传' },
  },
  delete: {
    action: { en: 'Delete upload', zh: '删除上传' },
    title: { en: 'Delete this upload?', zh: '要删除这个上传吗？' },
    message: {
      en: "It disappears for everyone, and this can't be undone. Learners who dubbed it keep their reports.",
      zh: '删除后所有人都看不到它，且无法恢复。配过音的学习者仍可查看自己的报告。',
    },
    done: { en: 'Upload deleted', zh: '已删除' },
  },
};
