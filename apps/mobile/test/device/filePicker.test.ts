import type * as Picker from '@react-native-documents/picker';
import { pick } from '@react-native-documents/picker';

import { filePicker } from '../../src/native/device/filePicker';

jest.mock(
  '@react-native-documents/picker',
  () =>
    ({
      pick: jest.fn(),
      isErrorWithCode: (error): error is never => 'code' in error,
      errorCodes: {
        OPERATION_CANCELED: 'OPERATION_CANCELED',
        IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
        UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
        NULL_PRESENTER: 'NULL_PRESENTER',
      },
    }) satisfies Partial<typeof Picker>
);

const DOCUMENT: Picker.DocumentPickerResponse = {
  uri: 'content://documents/1',
  name: 'Plan.opml',
  type: 'text/xml',
  nativeType: 'text/xml',
  size: 120,
  error: null,
  isVirtual: false,
  convertibleToMimeTypes: null,
  hasRequestedType: true,
};

it('returns the picked file', async () => {
  jest.mocked(pick).mockResolvedValueOnce([DOCUMENT]);

  expect(await filePicker.pickFile()).toEqual({
    status: 'picked',
    file: { uri: 'content://documents/1', name: 'Plan.opml', mimeType: 'text/xml', byteCount: 120 },
  });
});

it('fills in the name and type that a document provider leaves out', async () => {
  jest.mocked(pick).mockResolvedValueOnce([{ ...DOCUMENT, name: null, type: null, size: null }]);

  expect(await filePicker.pickFile()).toMatchObject({
    file: { name: 'import', mimeType: 'application/octet-stream', byteCount: null },
  });
});

it('reports a cancellation as a result', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile()).toEqual({ status: 'cancelled' });
});

it('rejects with any other error', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(filePicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
