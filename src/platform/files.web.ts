import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './files-type';

export const files: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
  },
  async share(name, mimeType, text) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
