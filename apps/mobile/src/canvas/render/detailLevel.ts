export type DetailLevel = 'title' | 'full';

const FULL_DETAIL_MIN_ZOOM = 0.6;

export function getDetailLevel(zoom: number): DetailLevel {
  'worklet';
  return zoom < FULL_DETAIL_MIN_ZOOM ? 'title' : 'full';
}
