import { getDetailLevel } from '../render/detailLevel';

const CLOSE_BAND_MIN_ZOOM = 1.35;

/**
 * The middle of the zoom range that shares its pictures with `zoom`. A line's antialiased edge is
 * one pixel wide there, and between 0.6 and 1.5 pixels in the rest of the range.
 */
export function getBandZoom(zoom: number): number {
  'worklet';
  if (getDetailLevel(zoom) === 'title') return 0.4;
  return zoom < CLOSE_BAND_MIN_ZOOM ? 0.9 : 2;
}
