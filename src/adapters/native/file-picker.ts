import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker, PickedFile } from '../types';

/** React Native's `fetch` reads both `file://` (iOS) and `content://` (Android) URIs. */
async function readBytes(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri);
  return response.arrayBuffer();
}

export const filePicker: FilePicker = {
  async pickSpreadsheet(): Promise<PickedFile | null> {
    try {
      // Providers label CSV files with many MIME types, so a filter would disable
      // valid files. The server identifies the format from the content.
      const [file] = await pick({ type: types.allFiles });
      return {
        name: file.name ?? '',
        sizeBytes: file.size,
        readBytes: () => readBytes(file.uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
