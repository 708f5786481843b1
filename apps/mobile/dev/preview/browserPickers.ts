import type { FilePicker, PickedFile } from '../../src/native/filePicker';
import type { PhotoPicker } from '../../src/native/photoPicker';

function selectFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function toPickedFile(file: File) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    byteCount: file.size,
  } satisfies PickedFile;
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await selectFile('');
    return file ? { status: 'picked', file: toPickedFile(file) } : { status: 'cancelled' };
  },
};

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') {
      const permission = await navigator.permissions.query({ name: 'camera' });
      if (permission.state === 'denied') {
        return { status: 'denied' };
      }
    }
    const file = await selectFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    const { width, height } = await createImageBitmap(file);
    return { status: 'picked', photo: { ...toPickedFile(file), width, height } };
  },
};
