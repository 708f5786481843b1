import { LIMITS } from '../api/generated/limits';
import { addCard } from '../canvas/placement/addCard';
import { PHOTO_PADDING } from '../canvas/render/drawPhotoCard';
import type { PhotoSource, PickedPhoto } from '../native/photoPicker';
import { countPhotoCards } from '../records/editLimits';
import { selectBoardRecords } from '../records/selectors';
import type { Card } from '../records/types';
import type { AppThunk } from '../state/store';
import { createThumbnail, fitSize } from './thumbnails';
import { enqueueUpload, removeUpload } from './uploadQueue';

export type AddPhotoResult =
  'added' | 'cancelled' | 'denied' | 'unavailable' | 'boardFull' | 'tooLarge' | 'storageFailed';

/** Board units. A panorama is cropped to the minimum on its card. */
const MAX_IMAGE_EDGE = 226;
const MIN_IMAGE_EDGE = 140;

function getCardSize(picked: PickedPhoto): Pick<Card, 'w' | 'h'> {
  const { width, height } = fitSize(picked, MAX_IMAGE_EDGE);
  const toCardEdge = (edge: number) => Math.max(edge, MIN_IMAGE_EDGE) + 2 * PHOTO_PADDING;
  return { w: toCardEdge(width), h: toCardEdge(height) };
}

/** Lets the user pick a photo, stores it on the device, and adds its card. Works offline. */
export function addPhoto(boardId: string, source: PhotoSource): AppThunk<Promise<AddPhotoResult>> {
  return async (dispatch, getState, { services, generateId }) => {
    const records = selectBoardRecords(getState(), boardId);
    if (records && countPhotoCards(records) >= LIMITS.maxPhotosPerBoard) {
      return 'boardFull';
    }
    const result = await services.photoPicker.pickPhoto(source);
    if (result.status !== 'picked') {
      return result.status;
    }
    const { uri, byteCount, width, height } = result.photo;
    if (byteCount > LIMITS.maxPhotoBytes || width * height > LIMITS.maxPhotoPixelCount) {
      return 'tooLarge';
    }

    const photo = { boardId, key: generateId() };
    try {
      await dispatch(enqueueUpload(photo, uri));
      await dispatch(createThumbnail(photo, uri));
    } catch {
      await dispatch(removeUpload(photo)).catch(() => undefined);
      return 'storageFailed';
    }
    const fields = { photoKey: photo.key, ...getCardSize(result.photo) };
    if (dispatch(addCard(boardId, { kind: 'photo', fields })) === null) {
      await dispatch(removeUpload(photo));
      return 'cancelled';
    }
    return 'added';
  };
}
