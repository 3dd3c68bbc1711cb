const encoder = new TextEncoder();

export function getUtf8ByteLength(text: string): number {
  return encoder.encode(text).length;
}
