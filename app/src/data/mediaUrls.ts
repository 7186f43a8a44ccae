/** Returns the path of mediaUrl, which changes only with its file. The signature changes daily. */
export function removeSignature(mediaUrl: string): string {
  return mediaUrl.split('?')[0];
}
