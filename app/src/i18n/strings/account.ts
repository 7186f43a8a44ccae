export const account = {
  signIn: {
    tagline: {
      en: 'Speak a language by\nstepping into the scene.',
      zh: '走进场景，\n开口说一门新语言。',
    },
    email: { en: 'E-mail', zh: '邮箱' },
    phone: { en: 'Phone', zh: '手机号' },
    emailLabel: { en: 'E-mail address', zh: '邮箱地址' },
    phoneLabel: { en: 'Mobile number', zh: '手机号码' },
    emailInvalid: {
      en: 'Enter an e-mail address, like mia@example.com.',
      zh: '请输入邮箱地址，例如 mia@example.com。',
    },
    phoneInvalid: {
      en: 'Enter a mobile number with its country code, like +44 7400 123456.',
      zh: '请输入带国家区号的手机号，例如 +86 138 0013 8000。',
    },
    sendCode: { en: 'Send me a code', zh: '获取验证码' },
    hint: {
      en: 'We send a six-digit code. No password needed.',
      zh: '我们会发送六位验证码，无需密码。',
    },
    expired: {
      en: 'Please sign in again. Anything unsent is safe and will be sent then.',
      zh: '请重新登录。未同步的内容都还在，登录后会自动同步。',
    },
    consent: { en: 'By continuing you accept our', zh: '继续即表示你同意' },
    terms: { en: 'Terms', zh: '用户协议' },
    and: { en: 'and', zh: '和' },
    privacy: { en: 'Privacy Policy', zh: '隐私政策' },
  },
  code: {
    title: { en: 'Enter your code', zh: '输入验证码' },
    sentTo: {
      en: 'We sent six digits to {{recipient}}. They work for 10 minutes.',
      zh: '六位验证码已发送至 {{recipient}}，10 分钟内有效。',
    },
    label: { en: 'Verification code', zh: '验证码' },
    submit: { en: 'Sign in', zh: '登录' },
    resend: { en: 'Send a new code', zh: '重新发送' },
    resendIn: { en: 'Send a new code in {{seconds}} s', zh: '{{seconds}} 秒后可重新发送' },
    resent: { en: 'A new code is on its way.', zh: '新的验证码已发送。' },
  },
  onboarding: {
    step: { en: '{{step}} of {{total}}', zh: '{{step}} / {{total}}' },
    language: {
      title: { en: 'Which language\nare you learning?', zh: '你想学\n哪门语言？' },
      subtitle: { en: 'You can switch at any time.', zh: '之后可以随时切换。' },
    },
    name: {
      title: { en: 'What should we\ncall you?', zh: '大家该怎么\n称呼你？' },
      subtitle: {
        en: 'Other learners see this, never your e-mail or number.',
        zh: '其他学习者会看到昵称和头像，但看不到你的邮箱或手机号。',
      },
    },
    identity: {
      title: { en: 'Where are you\nin life?', zh: '你现在处于\n哪个阶段？' },
      subtitle: { en: 'We pick scenes and plans to suit.', zh: '我们会据此挑选片段和计划。' },
    },
    goal: {
      title: { en: 'What are you\nlearning for?', zh: '你的学习\n目标是什么？' },
      subtitle: { en: 'Choose the one that matters most.', zh: '选一个最重要的就好。' },
    },
    level: {
      title: { en: "Let's find\nyour level", zh: '看看你的\n当前水平' },
      subtitle: {
        en: 'So that your first scenes fit. You can also do this later, from Me.',
        zh: '这样推荐的片段会更合适。也可以之后在「我的」里完成。',
      },
    },
    levelTestFacts: { en: '12 questions · about 5 minutes', zh: '12 道题 · 约 5 分钟' },
    selfAssessmentFacts: {
      en: 'Pick what you can do · under a minute',
      zh: '选出你能做到的 · 不到 1 分钟',
    },
    takeLevelTest: { en: 'Take the Level Test', zh: '开始水平测试' },
    chooseLevel: { en: 'Choose my level', zh: '选择我的水平' },
    skip: { en: 'Skip for now', zh: '暂时跳过' },
  },
  unsent: {
    title: { en: 'Unsent changes', zh: '未同步的内容' },
    emptyTitle: { en: 'Everything is sent', zh: '全部已同步' },
    emptyMessage: {
      en: 'Your recordings and progress are safe in your account.',
      zh: '你的录音和学习进度都已保存到账号。',
    },
    waiting: { en: 'Waiting for a connection', zh: '等待联网' },
    waitingMessage: {
      en: 'These are saved on this device and are sent automatically.',
      zh: '这些内容已保存在本机，联网后会自动同步。',
    },
    sendNow: { en: 'Send now', zh: '立即同步' },
    refused: { en: 'Not accepted', zh: '未能同步' },
    discard: { en: 'Discard', zh: '丢弃' },
    discardTitle: { en: 'Discard this change?', zh: '丢弃这项内容？' },
    discardMessage: { en: 'It will not be saved to your account.', zh: '它将不会保存到你的账号。' },
  },
  nameLabel: { en: 'Your name', zh: '昵称' },
  avatarLabel: { en: 'Avatar {{number}}', zh: '头像 {{number}}' },
  languageCards: {
    'en-US': { variety: { en: 'American', zh: '美式' }, name: { en: 'English', zh: '英语' } },
    'en-GB': { variety: { en: 'British', zh: '英式' }, name: { en: 'English', zh: '英语' } },
    ja: { variety: { en: 'Basic', zh: '基础' }, name: { en: 'Japanese', zh: '日语' } },
    zh: { variety: { en: 'Standard', zh: '标准' }, name: { en: 'Mandarin', zh: '普通话' } },
  },
  identities: {
    primarySchool: { en: 'Primary school', zh: '小学生' },
    middleSchool: { en: 'Middle school', zh: '初中生' },
    highSchool: { en: 'High school', zh: '高中生' },
    university: { en: 'University', zh: '大学生' },
    workingAdult: { en: 'Working adult', zh: '职场人士' },
  },
  goals: {
    conversation: { en: 'Everyday conversation', zh: '日常交流' },
    exams: { en: 'Exams', zh: '备考' },
    travel: { en: 'Travel', zh: '旅行' },
    work: { en: 'Work', zh: '工作' },
    entertainment: { en: 'Films, anime and songs', zh: '影视、动漫和歌曲' },
  },
};
