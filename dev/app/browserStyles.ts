import { FONTS } from '@/theme/tokens';

const CJK_UNICODE_RANGE = 'U+2E80-9FFF, U+FF00-FFEF';
const REGULAR_CJK_FONTS = ['PingFang SC Regular', 'Noto Sans CJK SC', 'Microsoft YaHei'];
const BOLD_CJK_FONTS = ['PingFang SC Semibold', 'Noto Sans CJK SC Bold', 'Microsoft YaHei Bold'];

/** Makes the preview look like a phone: CJK text in the system's sans-serif, and no input outline. */
export function addBrowserStyles(): void {
  const fontFaces = Object.values(FONTS).map((family) => {
    const isRegular = family === FONTS.regular || family === FONTS.medium;
    const sources = (isRegular ? REGULAR_CJK_FONTS : BOLD_CJK_FONTS).map(
      (name) => `local("${name}")`,
    );
    return `@font-face { font-family: ${family}; src: ${sources.join()}; unicode-range: ${CJK_UNICODE_RANGE}; }`;
  });
  const style = document.createElement('style');
  style.textContent = [...fontFaces, 'input, textarea { outline: none; }'].join('\n');
  document.head.append(style);
}
