export const me = {
  editProfile: { en: 'Edit profile', zh: '编辑资料' },
  published: { en: 'Published', zh: '已发布' },
  streak: { en: 'Day streak', zh: '连续天数' },
  level: {
    title: { en: 'Your level', zh: '我的水平' },
    unknown: { en: 'Not set yet', zh: '尚未测定' },
    takeTest: { en: 'Take the 5-minute Level Test', zh: '做个 5 分钟的水平测试' },
    retakeTest: { en: 'Take the test again', zh: '重新测试' },
    choose: { en: 'Choose what you can do', zh: '选出你能做到的' },
  },
  rows: {
    ReportCenter: { en: 'Report Center', zh: '学习报告' },
    StudyPlan: { en: 'Study plan', zh: '学习计划' },
    MyWorks: { en: 'My works', zh: '我的作品' },
    Notebook: { en: 'Notebook', zh: '生词本' },
    CreationCenter: { en: 'Creation Center', zh: '创作中心' },
    Friends: { en: 'Friends', zh: '好友' },
    Moderation: { en: 'Moderation', zh: '内容审核' },
    Settings: { en: 'Settings', zh: '设置' },
    Licences: { en: 'Licences', zh: '许可与致谢' },
  },
  unsent: {
    title: { en: 'Unsent changes', zh: '未同步的内容' },
    waiting: { en: '{{count}} waiting for a connection', zh: '{{count}} 项等待联网' },
    refused: { en: '{{count}} could not be saved', zh: '{{count}} 项未能保存' },
  },
  signOut: {
    action: { en: 'Sign out', zh: '退出登录' },
    title: { en: 'Sign out?', zh: '退出登录？' },
    message: {
      en: 'Everything is saved. Sign in with {{recipient}} to carry on.',
      zh: '所有内容都已保存。用 {{recipient}} 登录即可继续。',
    },
    unsentTitle: { en: "Some changes aren't sent yet", zh: '还有内容未同步' },
    unsentMessage_one: {
      en: '{{count}} change is only on this device. It will be sent when you next sign in here.',
      zh: '有 {{count}} 项内容只保存在这台设备上，下次在这里登录时才会同步。',
    },
    unsentMessage_other: {
      en: '{{count}} changes are only on this device. They will be sent when you next sign in here.',
      zh: '有 {{count}} 项内容只保存在这台设备上，下次在这里登录时才会同步。',
    },
    anyway: { en: 'Sign out anyway', zh: '仍然退出' },
  },
  deleteAccount: {
    action: { en: 'Delete account', zh: '注销账号' },
    title: { en: 'Delete your account?', zh: '确定注销账号？' },
    message: {
      en: "Your works, recordings, uploads, plans, notebook and progress will be deleted, along with every joint dub that has your voice. This can't be undone.",
      zh: '你的作品、录音、上传内容、计划、生词本和学习进度都会被删除，含有你声音的合配作品也会一并删除。此操作无法撤销。',
    },
    subscription: {
      en: "Deleting your account doesn't cancel a subscription. Cancel it in your {{store}} account.",
      zh: '注销账号不会取消订阅，请前往 {{store}} 取消。',
    },
    confirm: { en: 'Delete everything', zh: '全部删除' },
    done: { en: 'Your account has been deleted.', zh: '账号已注销。' },
  },
  profile: {
    nameHint: {
      en: 'Others see your name, avatar, language and level.',
      zh: '其他人能看到你的昵称、头像、学习语言和水平。',
    },
    nameInvalid: { en: 'Enter the name that others will see.', zh: '请输入昵称。' },
    language: { en: 'Learning language', zh: '学习语言' },
    languageHint: {
      en: 'Switching loses nothing: your level, plans and notebook wait for you.',
      zh: '切换后，水平、计划和生词本都会保留。',
    },
    identity: { en: 'Stage of life', zh: '当前阶段' },
    goal: { en: 'Goal', zh: '学习目标' },
    saved: { en: 'Profile saved', zh: '资料已保存' },
  },
  settings: {
    language: { en: 'App language', zh: '界面语言' },
    appearance: { en: 'Appearance', zh: '外观' },
    system: { en: 'Automatic', zh: '跟随系统' },
    light: { en: 'Light', zh: '浅色' },
    dark: { en: 'Dark', zh: '深色' },
    account: { en: 'Signed in as', zh: '当前账号' },
    version: { en: 'Cuebird {{version}}', zh: 'Cuebird {{version}}' },
  },
  legal: {
    summary: { en: 'In short', zh: '要点' },
    updated: { en: 'Last updated on {{date}}', zh: '更新于 {{date}}' },
  },
  licences: {
    introduction: {
      en: 'Cuebird is built on the work of these people and projects. Thank you.',
      zh: 'Cuebird 离不开以下人士和项目的成果，谨此致谢。',
    },
  },
};
