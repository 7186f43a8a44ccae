export const moderation = {
  title: { en: 'Moderation', zh: '内容审核' },
  reviewUpload: { en: 'Review upload', zh: '审核上传' },
  reviewReport: { en: 'Review report', zh: '处理举报' },
  noSelection: { en: 'Nothing to review here', zh: '这里没有需要处理的内容' },
  starterCatalogue: { en: 'Cuebird catalogue', zh: 'Cuebird 官方内容' },
  formerModerator: { en: 'A former moderator', zh: '前审核员' },
  backgroundNumber: { en: 'Background {{number}}', zh: '背景音轨 {{number}}' },
  reportCount_one: { en: '{{count}} report', zh: '{{count}} 次举报' },
  reportCount_other: { en: '{{count}} reports', zh: '{{count}} 次举报' },
  reportClosed: { en: 'This report has been dealt with', zh: '这条举报已处理' },
  approve: { en: 'Approve', zh: '通过' },
  keep: { en: 'Keep it', zh: '保留' },
  decided: { en: '{{decision}}: {{title}}', zh: '{{decision}}：{{title}}' },
  locked: {
    title: { en: 'For moderators only', zh: '仅限审核员' },
    message: {
      en: "Your account doesn't review uploads or reports.",
      zh: '你的账号没有审核权限。',
    },
  },
  sections: {
    queue: {
      name: { en: 'Uploads', zh: '待审上传' },
      emptyTitle: { en: 'All caught up', zh: '全部审完了' },
      emptyMessage: {
        en: 'New and edited uploads wait here, oldest first.',
        zh: '新上传和修改过的内容会按先后顺序出现在这里。',
      },
    },
    reports: {
      name: { en: 'Reports', zh: '举报' },
      emptyTitle: { en: 'No open reports', zh: '没有待处理的举报' },
      emptyMessage: {
        en: 'Whatever learners report shows up here.',
        zh: '学习者举报的内容会出现在这里。',
      },
    },
    history: {
      name: { en: 'Decisions', zh: '审核记录' },
      emptyTitle: { en: 'No decisions yet', zh: '还没有审核记录' },
      emptyMessage: {
        en: "Every moderator's decisions are recorded here.",
        zh: '所有审核员的处理结果都会记录在这里。',
      },
    },
  },
  targetKinds: {
    upload: { en: 'Upload', zh: '上传' },
    work: { en: 'Dub', zh: '配音作品' },
    clip: { en: 'Clip', zh: '片段' },
    episode: { en: 'Episode', zh: '听力节目' },
    profile: { en: 'Profile', zh: '个人资料' },
  },
  decisions: {
    approve: { en: 'Approved', zh: '已通过' },
    reject: { en: 'Rejected', zh: '已拒绝' },
    takeDown: { en: 'Taken down', zh: '已下架' },
    dismiss: { en: 'Kept', zh: '已保留' },
  },
  reject: {
    action: { en: 'Reject', zh: '拒绝' },
    title: { en: 'Why is it rejected?', zh: '为什么不通过？' },
    message: {
      en: 'The creator reads your reason, and can edit the upload and send it again.',
      zh: '创作者会看到你填写的原因，并可以修改后重新提交。',
    },
    confirm: { en: 'Reject upload', zh: '确认拒绝' },
  },
  takeDown: {
    action: { en: 'Take down', zh: '下架' },
    resetName: { en: 'Reset name', zh: '重置昵称' },
    title: { en: 'Tell the author why', zh: '告诉作者原因' },
    effects: {
      work: {
        en: 'A takedown removes this dub from the community and the rankings.',
        zh: '下架后，这个作品会从社区和排行榜中移除。',
      },
      clip: {
        en: 'A takedown hides this clip, the other scenes of its upload and the dubs made on them.',
        zh: '下架后，这个片段、同一上传的其他片段及相关配音作品都会被隐藏。',
      },
      episode: {
        en: 'A takedown hides this episode from other learners.',
        zh: '下架后，其他学习者将看不到这期节目。',
      },
      profile: {
        en: 'A reset replaces this display name with a neutral one.',
        zh: '重置后，这个昵称会被替换为默认昵称。',
      },
    },
  },
  reason: {
    label: { en: 'Reason', zh: '原因' },
    presetsLabel: { en: 'Common reasons', zh: '常用原因' },
    presets: {
      unsuitable: {
        label: { en: 'Unsuitable', zh: '内容不当' },
        text: {
          en: "This isn't suitable for learners of all ages.",
          zh: '内容不适合所有年龄段的学习者。',
        },
      },
      rights: {
        label: { en: 'Rights', zh: '版权问题' },
        text: {
          en: "This seems to belong to someone else, and we can't see permission to share it.",
          zh: '内容疑似属于他人，且未见分享授权。',
        },
      },
      subtitles: {
        label: { en: 'Wrong lines', zh: '台词有误' },
        text: {
          en: "The lines don't match what is said. Please check their words and times.",
          zh: '台词与原声不符，请检查文字和时间。',
        },
      },
      quality: {
        label: { en: 'Quality', zh: '质量不佳' },
        text: {
          en: "The sound or picture isn't clear enough to learn from.",
          zh: '声音或画面不够清晰，不适合用来学习。',
        },
      },
      advertising: {
        label: { en: 'Advertising', zh: '广告' },
        text: {
          en: "Advertising and contact details aren't allowed.",
          zh: '不允许发布广告或联系方式。',
        },
      },
    },
  },
  report: {
    titles: {
      work: { en: 'Report this dub', zh: '举报这个作品' },
      clip: { en: 'Report this clip', zh: '举报这个片段' },
      episode: { en: 'Report this episode', zh: '举报这期节目' },
      profile: { en: 'Report this learner', zh: '举报这位用户' },
    },
    hint: {
      en: 'A moderator will look at it. Nobody is told who reported it.',
      zh: '审核员会进行核实，不会透露举报人。',
    },
    send: { en: 'Send report', zh: '提交举报' },
    sent: { en: 'Thank you. A moderator will look at it.', zh: '感谢反馈，审核员会尽快处理。' },
  },
  reportReasons: {
    inappropriate: { en: 'Sexual or violent content', zh: '色情或暴力内容' },
    harassment: { en: 'Bullying or hate', zh: '欺凌或仇恨言论' },
    copyright: { en: 'Copied without permission', zh: '未经授权转载' },
    spam: { en: 'Spam or advertising', zh: '垃圾信息或广告' },
    personalInformation: { en: 'Personal information', zh: '泄露个人信息' },
    other: { en: 'Something else', zh: '其他问题' },
  },
};
