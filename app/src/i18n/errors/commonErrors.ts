import type { CommonErrorCode } from '@cuebird/domain/api/errors';
import type { LocalizedText } from '@cuebird/domain/languages';

export const commonErrors: Record<CommonErrorCode, LocalizedText> = {
  invalidRequest: {
    en: "Something you entered wasn't accepted. Check it and try again.",
    zh: '输入的内容有误，请检查后重试。',
  },
  unauthenticated: { en: 'Please sign in again.', zh: '请重新登录。' },
  forbidden: { en: "Your account isn't allowed to do this.", zh: '你的账号没有权限进行此操作。' },
  notFound: { en: "This isn't available any more.", zh: '该内容已不存在。' },
  payloadTooLarge: { en: 'This file is too large.', zh: '文件太大了。' },
  rateLimited: { en: 'Too many tries. Please wait a little.', zh: '操作太频繁，请稍后再试。' },
  membershipRequired: { en: 'This is for members.', zh: '该内容仅限会员。' },
  mediaUrlExpired: {
    en: 'This link has expired. Open the page again.',
    zh: '链接已过期，请重新打开页面。',
  },
  serviceUnavailable: {
    en: 'Cuebird is busy right now. Try again in a moment.',
    zh: '服务暂时繁忙，请稍后再试。',
  },
  internalError: {
    en: 'Something went wrong on our side. Please try again.',
    zh: '服务器出了点问题，请重试。',
  },
};
