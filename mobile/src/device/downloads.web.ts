const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function saveZip(url: string, headers: Record<string, string>, fileName: string): Promise<void> {
  const reply = await fetch(url, { headers });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  const href = URL.createObjectURL(await reply.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}
