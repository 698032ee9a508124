import { File, Paths } from 'expo-file-system';

import type { AppendOnlyFile } from '../services/AppendOnlyFile';
import { deleteSharedFiles } from './shareSheet';

function getFile(): File {
  return new File(Paths.document, 'flight-path.txt');
}

export const flightPathFile: AppendOnlyFile = {
  async readText() {
    const file = getFile();
    return file.exists ? file.text() : '';
  },

  async appendText(text) {
    getFile().write(text, { append: true });
  },

  async deleteFile() {
    const file = getFile();
    if (file.exists) file.delete();
    // An exported GPX file is a copy of the same positions.
    deleteSharedFiles();
  },
};
