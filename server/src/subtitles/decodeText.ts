import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** The encodings in which editors save English, Japanese and Chinese text. */
const TEXT_ENCODINGS = [
  'utf-8',
  'utf-16',
  'utf-16le',
  'utf-16be',
  'gb18030',
  'big5',
  'cp932',
  'euc-jp',
  'windows-1252',
];

export function decodeText(bytes: Buffer): string {
  const options = { includeEncodings: TEXT_ENCODINGS, maxBytes: Number.MAX_SAFE_INTEGER };
  return iconv.decode(bytes, chardet.detect(bytes, options).encoding ?? 'utf-8');
}
