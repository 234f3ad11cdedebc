import { createStore, del, get, set } from 'idb-keyval';

const files = createStore('athlete-drafts', 'files');

async function read(name: string): Promise<Blob> {
  const file = await get<Blob>(name, files);
  if (!file) throw new Error('The browser no longer has this file. Choose it again.');
  return file;
}

export const mediaFiles = {
  keep: async (uri: string, name: string): Promise<void> => set(name, await (await fetch(uri)).blob(), files),
  uri: async (name: string): Promise<string> => URL.createObjectURL(await read(name)),
  formPart: read,
  remove: (name: string): Promise<void> => del(name, files),
};
