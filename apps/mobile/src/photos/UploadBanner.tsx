import { ERROR_MESSAGES, type ErrorCode } from '../api/errorMessages';
import { LIMITS } from '../api/generated/limits';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { useAppDispatch } from '../state/hooks';
import { type PhotoUpload, uploadQueued } from './photoUploadsSlice';

const FAILURE_MESSAGES: Partial<Record<ErrorCode, string>> = {
  limit_exceeded: `This board already holds ${LIMITS.maxPhotosPerBoard} photos.`,
  payload_too_large: 'This photo is too large.',
};

interface UploadBannerProps {
  upload: PhotoUpload;
}

export function UploadBanner({ upload }: UploadBannerProps) {
  const dispatch = useAppDispatch();
  const { state } = upload;
  switch (state.status) {
    case 'waiting':
      return (
        <Banner icon="cloud-clock-outline" message="Saved on this device, waiting to upload." />
      );
    case 'uploading':
      return (
        <Banner
          tone="accent"
          icon="cloud-upload-outline"
          message={`Uploading ${Math.round(state.progress * 100)}%`}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          message={`Not uploaded. ${FAILURE_MESSAGES[state.errorCode] ?? ERROR_MESSAGES[state.errorCode]}`}
          action={
            <Button
              label="Try again"
              variant="link"
              size="small"
              onPress={() => dispatch(uploadQueued(upload))}
            />
          }
        />
      );
  }
}
