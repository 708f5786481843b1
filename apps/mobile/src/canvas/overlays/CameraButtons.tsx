import { Chip } from '../../design/Chip';
import { barMaxFontScale } from '../../design/typography';
import type { CanvasSession } from '../CanvasSession';
import { useCanvasView } from '../useCanvasSession';
import { formatZoom, ZoomLabel } from './ZoomLabel';

interface CameraButtonProps {
  session: CanvasSession;
}

export function ZoomButton({ session }: CameraButtonProps) {
  const label = formatZoom(useCanvasView(session, 'zoom'));
  return (
    <Chip
      variant="outlined"
      icon="fit-to-screen-outline"
      aria-label={`Zoom ${label}, fit to content`}
      onPress={() => session.cameraController.fitContent()}
    >
      <ZoomLabel session={session} />
    </Chip>
  );
}

/** Appears when all content is off screen. */
export function BackToContentButton({ session }: CameraButtonProps) {
  if (useCanvasView(session, 'hasVisibleContent')) return null;
  return (
    <Chip
      variant="selected"
      icon="crosshairs-gps"
      maxFontSizeMultiplier={barMaxFontScale}
      label="Back to content"
      onPress={() => session.cameraController.fitContent()}
    />
  );
}
