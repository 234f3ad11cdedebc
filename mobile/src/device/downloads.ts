import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Streams a zip to the cache and opens the share sheet, from which it can be saved or sent. */
export async function saveZip(url: string, headers: Record<string, string>, fileName: string): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
    headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
