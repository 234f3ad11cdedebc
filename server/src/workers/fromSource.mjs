// Under test there is no bundle, and a worker thread cannot load TypeScript by itself.
import { register } from 'tsx/esm/api';

register();

export default async function runFromSource({ url, name, input }) {
  return (await import(url))[name](input);
}
