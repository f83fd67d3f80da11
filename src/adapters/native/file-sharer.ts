import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { FileSharer } from '../types';

export const fileSharer: FileSharer = {
  async shareCsv(fileName, bytes): Promise<void> {
    const base64 = fromByteArray(new Uint8Array(bytes));
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:text/csv;base64,${base64}`],
      filenames: [fileName],
      type: 'text/csv',
      // The library's Android FileProvider covers the internal cache directory only.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
