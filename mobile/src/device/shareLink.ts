import { Platform, Share } from 'react-native';

export async function shareLink(url: string): Promise<'offered' | 'copied' | 'unable'> {
  // Android ignores `url`, and iOS shows a link's preview only for it.
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  return 'offered';
}
