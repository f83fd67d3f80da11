import { TurboModuleRegistry } from 'react-native';

const openShareSheet = jest.fn();

// Only the native module is replaced, so the library's own cancellation logic runs.
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({
  getConstants: () => ({}),
  open: openShareSheet,
});
const { fileSharer } = require('./file-sharer');

it('shares the exact bytes under the file name', async () => {
  openShareSheet.mockResolvedValueOnce({ success: true });
  const csv = Buffer.from('\uFEFFName\r\nJosé');

  await fileSharer.shareCsv('students.csv', Uint8Array.from(csv).buffer);

  expect(openShareSheet).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: [`data:text/csv;base64,${csv.toString('base64')}`],
      filenames: ['students.csv'],
    }),
  );
});

it('resolves when the user cancels', async () => {
  openShareSheet.mockResolvedValueOnce({ success: false });

  await expect(
    fileSharer.shareCsv('students.csv', new ArrayBuffer(1)),
  ).resolves.toBeUndefined();
});
