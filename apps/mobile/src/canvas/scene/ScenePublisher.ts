import { Easing, withTiming, type WithTimingConfig } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { timings } from '../../design/motion';
import type { BoardRecords } from '../../records/types';
import { getVisibleRect } from '../camera/camera';
import type { CameraController } from '../camera/CameraController';
import type { Point, Rect } from '../geometry';
import { getDetailLevel } from '../render/detailLevel';
import type { SharedState } from '../sharedState';
import type { BoardLayout } from './BoardLayout';
import { buildFrame, type FrameOptions } from './buildFrame';
import { isReplacement, MotionTracker } from './MotionTracker';
import { PictureCache } from './PictureCache';
import type { SceneFrame } from './sceneFrame';

/** Screen points that a frame covers beyond each edge of the viewport. */
const FRAME_MARGIN = 240;
/** Leaves time to present a board's first frame before its margin is recorded. */
const MARGIN_DELAY_MS = 150;
/** Starts slowly, because the screen is still sliding in. */
const ASSEMBLY_TIMING = { duration: 1400, easing: Easing.inOut(Easing.cubic) };

type Timing = WithTimingConfig & { duration: number };

export type SceneOptions = Pick<
  FrameOptions,
  'canEdit' | 'editor' | 'filter' | 'hasUnseenChange' | 'getPhoto'
>;

/** Swaps the frame and restarts the transition in one step, so that no item jumps in between. */
function showFrame(
  state: SharedState,
  frame: SceneFrame,
  timing: Timing | null,
  isMarginPending: boolean
): void {
  'worklet';
  state.frame.value = frame;
  state.isRegionRequested.value = isMarginPending;
  if (timing) {
    state.transitionProgress.value = 0;
    state.transitionProgress.value = withTiming(1, timing);
  }
  const hasDrag = frame.movingLayers.some(({ motion }) => motion.kind === 'drag');
  if (!hasDrag && state.interaction.value.mode !== 'drag') state.dragOffsets.value = {};
}

/** Records frames on the JS thread and hands them to the UI thread. */
export class ScenePublisher {
  readonly motions = new MotionTracker();
  readonly cache = new PictureCache();
  readonly hiddenStrokeIds = new Set<string>();
  strokeSequenceNumber = 0;
  private isScheduled = false;
  private isStopped = false;
  /** The first frame has no margin, which holds most of a frame's items and their text layout. */
  private isFirstFrame = true;
  private marginTimer: ReturnType<typeof setTimeout> | undefined;
  /** Set while a new transition waits for the next frame. */
  private pendingTiming: Timing | null = null;
  private transitionTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly state: SharedState,
    private readonly layout: BoardLayout,
    private readonly cameraController: CameraController,
    private readonly getOptions: () => SceneOptions
  ) {}

  setRecords(records: BoardRecords): void {
    const region = this.getRegion(FRAME_MARGIN);
    if (isReplacement(this.layout.records, records)) {
      this.isFirstFrame = true;
    } else if (this.motions.startTransitions(this.layout.records, records, region)) {
      this.pendingTiming = timings.slow;
    }
    this.layout.setRecords(records);
    this.requestFrame();
  }

  startAssembly(origin: Point): void {
    const cardIds = this.layout.index.searchIds('card', this.getRegion(0));
    this.motions.startAssembly(
      cardIds.flatMap(id => this.layout.getCard(id) ?? []),
      origin
    );
    this.pendingTiming = ASSEMBLY_TIMING;
    this.requestFrame();
  }

  /** All requests within one task produce one frame. */
  requestFrame(): void {
    if (this.isScheduled) return;
    this.isScheduled = true;
    void Promise.resolve().then(() => {
      this.isScheduled = false;
      if (!this.isStopped) this.publishFrame();
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.transitionTimer);
    clearTimeout(this.marginTimer);
    this.cache.clear();
  }

  private getRegion(margin: number): Rect {
    const { camera, viewport } = this.cameraController;
    return getVisibleRect(camera, viewport, margin);
  }

  private publishFrame(): void {
    const { isFirstFrame } = this;
    const { zoom } = this.cameraController.camera;
    if (!isFirstFrame) this.layout.index.loadPendingItems();
    const frame = buildFrame(this.layout, this.cache, {
      ...this.getOptions(),
      zoom,
      detailLevel: getDetailLevel(zoom),
      region: this.getRegion(isFirstFrame ? 0 : FRAME_MARGIN),
      motions: this.motions.getMotions(),
      hiddenStrokeIds: this.hiddenStrokeIds,
      strokeSequenceNumber: this.strokeSequenceNumber,
    });
    const timing = this.pendingTiming;
    scheduleOnUI(showFrame, this.state, frame, timing, isFirstFrame);

    this.isFirstFrame = false;
    clearTimeout(this.marginTimer);
    if (isFirstFrame) this.marginTimer = setTimeout(() => this.requestFrame(), MARGIN_DELAY_MS);

    if (!timing) return;
    this.pendingTiming = null;
    clearTimeout(this.transitionTimer);
    this.transitionTimer = setTimeout(() => {
      this.motions.endTransitions();
      this.requestFrame();
    }, timing.duration);
  }
}
