import { StyleSheet, View } from 'react-native';

import type { PhotoReference } from '../api/photoApi';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { ErrorState } from '../design/ErrorState';
import { Skeleton } from '../design/Skeleton';
import { readableWidth, screenPadding, spacing } from '../design/tokens';
import { useAppSelector } from '../state/hooks';
import { selectIsOnline } from '../sync/selectors';
import { selectPhotoUpload } from './photoUploadsSlice';
import { UploadBanner } from './UploadBanner';
import { usePhotoUri } from './usePhotoUri';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  photo: PhotoReference;
  label: string;
}

export function PhotoViewer({ photo, label }: PhotoViewerProps) {
  const { uri, status, retry } = usePhotoUri(photo);
  const upload = useAppSelector(state => selectPhotoUpload(state, photo.key));
  const isOnline = useAppSelector(selectIsOnline);

  if (uri === null) {
    return status === 'failed' ? (
      <ErrorState
        title={isOnline ? 'This photo didn’t load' : undefined}
        isOffline={!isOnline}
        message={
          isOnline
            ? 'It may still be uploading from the device that added it.'
            : 'This photo isn’t on this device yet.'
        }
        onRetry={retry}
      />
    ) : (
      <View accessible role="progressbar" aria-label="Loading photo" style={styles.placeholder}>
        <Skeleton height={260} />
      </View>
    );
  }
  return (
    <>
      <ZoomableImage uri={uri} label={label} />
      <View style={styles.notices}>
        {upload && <UploadBanner upload={upload} />}
        {status === 'failed' && (
          <Banner
            icon="cloud-off-outline"
            message={
              isOnline
                ? 'This is a small copy. The full photo didn’t load.'
                : 'This is a small copy. The full photo needs a connection.'
            }
            action={
              isOnline && <Button label="Try again" variant="link" size="small" onPress={retry} />
            }
          />
        )}
      </View>
    </>
  );
}

const column = { width: '100%', maxWidth: readableWidth, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  placeholder: { ...column, flex: 1, justifyContent: 'center', padding: screenPadding },
  notices: {
    ...column,
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: screenPadding,
  },
});
