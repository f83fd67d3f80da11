import { pick } from '@react-native-documents/picker';
import { filePicker } from './file-picker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));

const PICKED_FILE = { name: 'roster.csv', size: 2, uri: 'content://files/7' };

afterEach(() => jest.restoreAllMocks());

it('returns the name and size of the picked file', async () => {
  jest.mocked(pick).mockResolvedValueOnce([PICKED_FILE]);

  const file = await filePicker.pickSpreadsheet();

  expect(file).toMatchObject({ name: 'roster.csv', sizeBytes: 2 });
});

it('reads the bytes of the picked file without decoding them', async () => {
  const expectedBytes = Uint8Array.of(0xff, 0xfe);
  jest.mocked(pick).mockResolvedValueOnce([PICKED_FILE]);
  jest.spyOn(global, 'fetch').mockResolvedValue(new Response(expectedBytes));
  const file = await filePicker.pickSpreadsheet();

  const bytes = await file.readBytes();

  expect(fetch).toHaveBeenCalledWith('content://files/7');
  expect(new Uint8Array(bytes)).toEqual(expectedBytes);
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

it('rejects with any other error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  jest.mocked(pick).mockRejectedValueOnce(error);

  await expect(filePicker.pickSpreadsheet()).rejects.toBe(error);
});
