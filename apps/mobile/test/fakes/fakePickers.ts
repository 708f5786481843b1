import type { FilePicker, FilePickResult } from '../../src/native/filePicker';
import type { PhotoPicker, PhotoPickResult } from '../../src/native/photoPicker';

/** Give a picked photo a `data:` URI, which `FakeFileStorage` can read. */
export class FakePhotoPicker implements PhotoPicker {
  result: PhotoPickResult = { status: 'cancelled' };

  async pickPhoto() {
    return this.result;
  }
}

/** Give a picked file a `data:` URI, which `FakeFileStorage` can read. */
export class FakeFilePicker implements FilePicker {
  result: FilePickResult = { status: 'cancelled' };

  async pickFile() {
    return this.result;
  }
}
