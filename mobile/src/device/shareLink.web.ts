export async function shareLink(url: string): Promise<'offered' | 'copied' | 'unable'> {
  // Plain HTTP has neither a share sheet nor a clipboard.
  if (!isSecureContext) return 'unable';
  if (typeof navigator.share === 'function') {
    // Closing the share sheet rejects.
    await navigator.share({ url }).catch(() => undefined);
    return 'offered';
  }
  await navigator.clipboard.writeText(url);
  return 'copied';
}
