/** The Windows code pages 932, 936, 949 and 950, in which a character takes one byte or two. */
export const MULTIBYTE_ENCODING_NAMES = ['shift_jis', 'gbk', 'euc-kr', 'big5'] as const;

export function isMultibyteEncoding(encodingName: string): boolean {
  return MULTIBYTE_ENCODING_NAMES.some((name) => name === encodingName);
}
