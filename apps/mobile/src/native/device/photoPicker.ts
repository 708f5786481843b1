import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { LIMITS } from '../../api/generated/limits';
import type { PhotoPicker, PhotoPickResult } from '../photoPicker';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // The server stores no more than this, so larger uploads only cost time.
  maxWidth: LIMITS.maxPhotoEdgePixels,
  maxHeight: LIMITS.maxPhotoEdgePixels,
  quality: 0.9,
  // Converts HEIC to JPEG, which Skia can decode.
  assetRepresentationMode: 'compatible',
};

/**
 * On iOS the picker opens a black viewfinder instead of reporting a denied permission. Android
 * delegates to the camera app and needs none.
 */
async function isCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

function toPickResult({ didCancel, errorCode, assets }: ImagePickerResponse): PhotoPickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const { uri, width, height, fileName, type, fileSize } = assets?.[0] ?? {};
  if (!uri || !width || !height) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  const name = fileName ?? 'photo.jpg';
  const mimeType = type ?? 'image/jpeg';
  return {
    status: 'picked',
    photo: { uri, width, height, name, mimeType, byteCount: fileSize ?? 0 },
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'library') {
      return toPickResult(await launchImageLibrary(PICKER_OPTIONS));
    }
    return (await isCameraBlocked())
      ? { status: 'denied' }
      : toPickResult(await launchCamera(PICKER_OPTIONS));
  },
};
