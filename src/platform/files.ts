import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files-type';

export const files: Files = {
  async pick() {
    // No type filter: Android's providers disagree on the types of .ics and .csv files.
    const [picked] = (await getDocumentAsync()).assets ?? [];
    if (!picked) return undefined;
    const file = new File(picked.uri);
    return { name: picked.name, size: file.size, read: () => file.arrayBuffer() };
  },
  async share(name, mimeType, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
