import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  name: string;
  /** What FormData takes: a File in a browser, and the file's address on a phone. */
  formPart: Blob;
}

/** Any kind of file, since phones know no type for FIT, GPX or TCX. Null when the picker is dismissed. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const { name, uri, file } = asset;
  const formPart = file ?? ({ uri, name, type: 'application/octet-stream' } as unknown as Blob);
  return { name, formPart };
}
