export const membership = {
  title: { en: 'Membership', zh: '会员' },
  status: {
    free: {
      title: { en: 'Hear every detail', zh: '听清每一处细节' },
      message: {
        en: 'Full reports, every scene, and a bigger audience for your dubs.',
        zh: '完整报告、全部片段，还有更多听众。',
      },
      summary: { en: 'Full reports and every scene', zh: '完整报告，全部片段' },
    },
    active: {
      title: { en: "You're a member", zh: '你已是会员' },
      message: {
        en: 'Your membership renews on {{date}}. You can cancel it in your {{store}} account.',
        zh: '会员将于 {{date}}自动续费，可在 {{store}} 取消。',
      },
      summary: { en: 'Renews on {{date}}', zh: '{{date}}续费' },
    },
    granted: {
      title: { en: "You're a member", zh: '你已是会员' },
      message: {
        en: "Your membership runs until {{date}}. You won't be charged.",
        zh: '会员有效期至 {{date}}，不会产生扣费。',
      },
      summary: { en: 'Member until {{date}}', zh: '有效期至 {{date}}' },
    },
    cancelled: {
      title: { en: 'Renewal is cancelled', zh: '已取消续费' },
      message: {
        en: 'You keep everything until {{date}}. To stay on, turn renewal back on in your {{store}} account.',
        zh: '会员权益保留至 {{date}}。如需继续，请在 {{store}} 重新开启续费。',
      },
      summary: { en: 'Ends on {{date}}', zh: '{{date}}到期' },
    },
    grace: {
      title: { en: "Your renewal didn't go through", zh: '续费未成功' },
      message: {
        en: "You're still a member. Update your payment method in your {{store}} account by {{date}}.",
        zh: '你目前仍是会员。请在 {{date}}前到 {{store}} 更新付款方式。',
      },
      summary: { en: 'Update your payment by {{date}}', zh: '请在 {{date}}前更新付款方式' },
    },
    expired: {
      title: { en: 'Your membership has ended', zh: '会员已到期' },
      message: {
        en: 'It ended on {{date}}. Your works and scores are all still here.',
        zh: '会员已于 {{date}}到期，你的作品和成绩都还在。',
      },
      summary: { en: 'Ended on {{date}}', zh: '已于 {{date}}到期' },
    },
  },
  comparison: {
    title: { en: 'What you get', zh: '权益对比' },
    free: { en: 'Free', zh: '免费' },
    forEveryone: { en: 'Free and for members', zh: '免费用户和会员均可使用' },
    membersOnly: { en: 'Members only', zh: '仅限会员' },
  },
  benefits: {
    scoring: { en: 'Line scores and tips', zh: '逐句评分与建议' },
    learning: { en: 'Plans, lessons, contests', zh: '单词计划、课程与比赛' },
    overall: { en: 'Your top 3 weak points', zh: '前 3 个薄弱点' },
    detail: { en: 'Every weak sound, in depth', zh: '全部薄弱音详解' },
    intonation: { en: 'Sub-scores and intonation', zh: '分项得分与语调评分' },
    content: { en: 'Every scene and episode', zh: '会员专属片段和节目' },
    exposure: { en: 'A boost in the works feed', zh: '作品获得更多曝光' },
  },
  subscribe: { en: 'Subscribe for {{price}} a month', zh: '开通会员 · {{price}}/月' },
  renewalTerms: {
    en: 'Renews every month until you cancel in your {{store}} account, at least 24 hours before it renews.',
    zh: '按月自动续费。如需取消，请至少在续费前 24 小时到 {{store}} 操作。',
  },
  manage: { en: 'Manage subscription', zh: '管理订阅' },
  restore: { en: 'Restore purchase', zh: '恢复购买' },
  terms: { en: 'Terms', zh: '用户协议' },
  privacy: { en: 'Privacy', zh: '隐私政策' },
  notOpen: {
    title: { en: 'Purchases are not open yet', zh: '暂未开放购买' },
    message: {
      en: 'Everything marked Free is yours to use in the meantime.',
      zh: '标有「免费」的功能都可以正常使用。',
    },
  },
  storeUnreachable: {
    en: "The store can't be reached. Check your connection and try again.",
    zh: '无法连接应用商店，请检查网络后重试。',
  },
  outcomes: {
    purchased: { en: 'Welcome! Everything is unlocked.', zh: '欢迎加入！全部内容已解锁。' },
    restored: { en: 'Your membership is restored.', zh: '会员已恢复。' },
    declined: {
      en: "Your payment was declined, and you weren't charged. Check your payment method and try again.",
      zh: '付款被拒绝，没有产生扣费。请检查付款方式后重试。',
    },
    cancelled: { en: "Purchase cancelled. You weren't charged.", zh: '已取消购买，没有产生扣费。' },
    pending: {
      en: 'Your purchase is waiting for approval. Your membership starts as soon as it is approved.',
      zh: '购买正在等待批准，批准后会员立即生效。',
    },
    unconfirmed: {
      en: "The store has your purchase. Your membership starts as soon as we can confirm it, so there's no need to pay again.",
      zh: '应用商店已收到你的购买。确认后会员会自动生效，无需再次付款。',
    },
    nothingToRestore: {
      en: 'This store account has no active membership to restore.',
      zh: '这个商店账号没有可恢复的会员。',
    },
  },
};
