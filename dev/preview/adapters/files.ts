import type { FilePicker, FileSharer } from '../../../src/adapters/types';

export const filePicker: FilePicker = {
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt,.xlsx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readBytes: () => file.arrayBuffer(),
              }
            : null,
        );
      };
      input.click();
    }),
};

export const fileSharer: FileSharer = {
  async shareCsv(fileName, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
