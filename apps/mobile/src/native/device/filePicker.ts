import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';

import type { FilePicker } from '../filePicker';

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // No type filter: neither platform has a registered type for .canvas or .opml.
      const [{ uri, name, type, size }] = await pick();
      const mimeType = type ?? 'application/octet-stream';
      return { status: 'picked', file: { uri, name: name ?? 'import', mimeType, byteCount: size } };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
