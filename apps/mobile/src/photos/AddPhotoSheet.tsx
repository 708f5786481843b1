import { useState } from 'react';

import { LIMITS } from '../api/generated/limits';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { MenuSheet } from '../design/MenuSheet';
import { showToast } from '../design/toast';
import type { PhotoSource } from '../native/photoPicker';
import { useServices } from '../native/services';
import { useAppDispatch } from '../state/hooks';
import { addPhoto, type AddPhotoResult } from './addPhoto';

const FAILURE_MESSAGES: Partial<Record<AddPhotoResult, string>> = {
  unavailable: 'That photo couldn’t be opened. Try another one.',
  boardFull: `A board holds up to ${LIMITS.maxPhotosPerBoard} photos. Delete one to make room.`,
  tooLarge: `That photo is too large. Pick one under ${LIMITS.maxPhotoBytes / 1e6} MB.`,
  storageFailed: 'The photo couldn’t be saved on this device. Free some space and try again.',
};

const PERMISSION_TEXTS: Record<PhotoSource, { title: string; message: string }> = {
  camera: {
    title: 'Holt can’t use the camera',
    message: 'Turn on Camera for Holt in Settings, then come back and take your photo.',
  },
  library: {
    title: 'Holt can’t see your photos',
    message: 'Turn on Photos for Holt in Settings, then come back and pick one.',
  },
};

interface AddPhotoSheetProps {
  boardId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AddPhotoSheet({ boardId, isOpen, onClose }: AddPhotoSheetProps) {
  const dispatch = useAppDispatch();
  const { systemSettings } = useServices();
  const [lastSource, setLastSource] = useState<PhotoSource>('library');
  const [isDenied, setIsDenied] = useState(false);

  async function pickPhoto(source: PhotoSource) {
    setLastSource(source);
    const result = await dispatch(addPhoto(boardId, source)).catch(() => 'unavailable' as const);
    setIsDenied(result === 'denied');
    const message = FAILURE_MESSAGES[result];
    if (message) {
      showToast({ message, isError: true });
    }
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title="Add a photo"
        onClose={onClose}
        items={[
          {
            label: 'Choose from library',
            icon: 'image-outline',
            onPress: () => pickPhoto('library'),
          },
          { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickPhoto('camera') },
        ]}
      />
      <ConfirmSheet
        {...PERMISSION_TEXTS[lastSource]}
        isOpen={isDenied}
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={() => {
          setIsDenied(false);
          systemSettings.openAppSettings();
        }}
        onClose={() => setIsDenied(false)}
      />
    </>
  );
}
