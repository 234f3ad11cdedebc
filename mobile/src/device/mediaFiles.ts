import { Directory, File, Paths } from 'expo-file-system';

// Files go by name, because iOS moves the documents folder when the app is updated.
const folder = (): Directory => new Directory(Paths.document, 'drafts');
const fileNamed = (name: string): File => new File(folder(), name);

/** Photos and videos that wait to be uploaded, kept where the system does not clear them away. */
export const mediaFiles = {
  keep: async (uri: string, name: string): Promise<void> => {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileNamed(name));
  },
  uri: (name: string): Promise<string> => Promise.resolve(fileNamed(name).uri),
  formPart: (name: string): Promise<Blob> => {
    const { uri, type } = fileNamed(name);
    // React Native reads a form part of this shape from disk.
    return Promise.resolve({ uri, name, type } as unknown as Blob);
  },
  remove: (name: string): Promise<void> => {
    const file = fileNamed(name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
