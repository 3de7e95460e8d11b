import { Directory, File, Paths } from 'expo-file-system';

import type { FrameFiles } from '../../core/radar/frameFiles.ts';

const folder = (): Directory => new Directory(Paths.cache, 'radar');

export const frameFiles: FrameFiles = {
  async uriOf(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : null;
  },
  async readText(name) {
    const file = new File(folder(), name);
    return file.exists ? file.text() : null;
  },
  async readBytes(name) {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : null;
  },
  async write(name, contents) {
    folder().create({ idempotent: true });
    const draft = new File(folder(), `${name}.part`);
    draft.write(contents);
    draft.moveSync(new File(folder(), name), { overwrite: true });
  },
  names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  async remove(names) {
    for (const file of names.map((name) => new File(folder(), name)))
      if (file.exists) file.delete();
  },
};
