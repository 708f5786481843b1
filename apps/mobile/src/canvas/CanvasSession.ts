import { shallowEqual } from 'react-redux';

import type { AppNavigation } from '../navigation/routes';
import { selectBoardRecords, selectCanEdit } from '../records/selectors';
import type { BoardRecords } from '../records/types';
import { savePreference, selectPreference, type Preference } from '../state/preferences';
import type { AppStore, RootState } from '../state/store';
import type { PresenceChannel } from '../sync/presenceChannel';
import { selectRecentCardChanges } from '../sync/selectors';
import { getVisibleRect, type Camera, type Viewport } from './camera/camera';
import { CameraController } from './camera/CameraController';
import { selectCardFilter } from './filterSlice';
import { getCenter } from './geometry';
import type { CanvasEvent } from './gestures/canvasEvents';
import { openCanvases } from './openCanvases';
import type { PhotoContent } from './render/drawPhotoCard';
import { resolveStrokeColor } from './render/drawStroke';
import type { RenderContext } from './render/renderContext';
import { listAccessibleElements, type AccessibleElement } from './scene/accessibleElements';
import { BoardLayout } from './scene/BoardLayout';
import { hasContentChange } from './scene/recordChanges';
import { RemoteDrags } from './scene/RemoteDrags';
import { ScenePublisher } from './scene/ScenePublisher';
import { hasContentIn } from './scene/sceneQueries';
import { createSharedState, type SharedState } from './sharedState';
import { resetEditorState, selectEditorState } from './tools/editorSlice';
import { InputHandler } from './tools/InputHandler';
import { PEN_SETTINGS } from './tools/penSettings';

export interface ThumbnailSource {
  /** Starts loading the thumbnail if it is not in memory. */
  getPhoto(photoKey: string): PhotoContent;
  /** `listener` is called when `getPhoto` would return something new. */
  subscribe(listener: () => void): () => void;
}

export interface SessionOptions {
  boardId: string;
  store: AppStore;
  records: BoardRecords;
  context: RenderContext;
  viewport: Viewport;
  presence: PresenceChannel;
  photos: ThumbnailSource;
  navigation: AppNavigation;
}

/** What React shows of the canvas. Apart from `isMoving`, it changes only while the camera rests. */
export interface CanvasView {
  isMoving: boolean;
  zoom: number;
  hasVisibleContent: boolean;
  elements: readonly AccessibleElement[];
}

function getCameraPreference(boardId: string): Preference<Camera | null> {
  return { key: `camera/${boardId}`, defaultValue: null };
}

function selectSceneInputs(state: RootState, boardId: string) {
  return {
    canEdit: selectCanEdit(state, boardId),
    editor: selectEditorState(state, boardId),
    filter: selectCardFilter(state, boardId),
    pen: selectPreference(state, PEN_SETTINGS),
    recentChanges: selectRecentCardChanges(state, boardId),
  };
}

/** The JS-thread side of one mounted canvas. It follows the store without rendering React. */
export class CanvasSession {
  readonly state: SharedState = createSharedState(event => this.handleEvent(event));
  readonly layout: BoardLayout;
  readonly cameraController: CameraController;
  readonly inputHandler: InputHandler;
  private readonly publisher: ScenePublisher;
  private readonly remoteDrags: RemoteDrags;
  private readonly viewListeners = new Set<() => void>();
  private readonly unsubscribers: (() => void)[];
  private inputs: ReturnType<typeof selectSceneInputs>;
  private view: CanvasView = { isMoving: true, zoom: 1, hasVisibleContent: true, elements: [] };
  private savedCamera: Camera;

  constructor(private readonly options: SessionOptions) {
    const { boardId, store, records, context, viewport, presence, photos } = options;
    const { state } = this;
    const savedCamera = selectPreference(store.getState(), getCameraPreference(boardId));
    const layout = new BoardLayout(records, context);
    const cameraController = new CameraController(state, layout, viewport, savedCamera, () =>
      this.startMotion()
    );
    const publisher = new ScenePublisher(state, layout, cameraController, () => ({
      ...this.inputs,
      hasUnseenChange: cardId => cardId in this.inputs.recentChanges,
      getPhoto: photoKey => photos.getPhoto(photoKey),
    }));
    this.inputs = selectSceneInputs(store.getState(), boardId);
    this.layout = layout;
    this.cameraController = cameraController;
    this.savedCamera = cameraController.camera;
    this.publisher = publisher;
    this.remoteDrags = new RemoteDrags(state, layout, publisher);
    this.inputHandler = new InputHandler({ ...options, layout, cameraController, publisher });
    this.unsubscribers = [
      store.subscribe(() => this.readStore()),
      photos.subscribe(() => publisher.requestFrame()),
      presence.subscribe(() => this.remoteDrags.applyPresences(presence.getPresences())),
    ];
    openCanvases.set(boardId, this);
    this.refreshAll();
  }

  readonly getView = (): CanvasView => this.view;

  readonly subscribeToView = (listener: () => void): (() => void) => {
    this.viewListeners.add(listener);
    return () => this.viewListeners.delete(listener);
  };

  setContext(context: RenderContext): void {
    if (context === this.layout.context) return;
    this.layout.setContext(context);
    this.publisher.cache.clear();
    this.refreshAll();
  }

  setViewport(viewport: Viewport): void {
    if (viewport === this.cameraController.viewport) return;
    this.cameraController.setViewport(viewport);
    this.refreshAll();
  }

  /** Moves every card from the middle of the view to its position. */
  animateAssembly(): void {
    this.publisher.startAssembly(getCenter(this.cameraController.getContentRect()));
  }

  close(): void {
    const { boardId, store } = this.options;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.remoteDrags.stop();
    this.publisher.stop();
    if (openCanvases.get(boardId) === this) openCanvases.delete(boardId);
    store.dispatch(resetEditorState(boardId));
  }

  private handleEvent(event: CanvasEvent): void {
    switch (event.type) {
      case 'regionExit':
        this.cameraController.camera = event.camera;
        return this.publisher.requestFrame();
      case 'motionStart':
        return this.startMotion();
      case 'motionEnd':
        return this.endMotion(event.camera);
      default:
        return this.inputHandler.handleEvent(event);
    }
  }

  private startMotion(): void {
    this.cameraController.isMoving = true;
    if (!this.view.isMoving) this.setView({ ...this.view, isMoving: true });
  }

  private endMotion(camera: Camera): void {
    const { boardId, store } = this.options;
    const { x, y, zoom } = this.savedCamera;
    this.cameraController.camera = camera;
    this.cameraController.isMoving = false;
    this.updateView();
    if (camera.x === x && camera.y === y && camera.zoom === zoom) return;
    this.savedCamera = camera;
    this.publisher.requestFrame();
    store.dispatch(savePreference(getCameraPreference(boardId), camera));
  }

  private readStore(): void {
    const { boardId, store } = this.options;
    const records = selectBoardRecords(store.getState(), boardId);
    const inputs = selectSceneInputs(store.getState(), boardId);
    if (!shallowEqual(inputs, this.inputs)) {
      this.inputs = inputs;
      this.refreshAll();
    }
    if (!records || records === this.layout.records) return;
    if (hasContentChange(this.layout.records, records)) {
      this.publisher.setRecords(records);
      this.remoteDrags.endCommittedDrags();
      this.updateView();
    } else {
      this.layout.setRecords(records);
    }
  }

  private refreshAll(): void {
    const { canEdit, editor, pen } = this.inputs;
    this.state.settings.value = {
      canEdit,
      tool: editor.tool,
      isStylusOnly: pen.isStylusOnly,
      strokeColor: resolveStrokeColor(this.layout.context.colors, pen.color),
      strokeWidth: pen.width,
    };
    this.publisher.requestFrame();
    this.updateView();
  }

  private updateView(): void {
    const { camera, viewport, isMoving } = this.cameraController;
    if (isMoving) return;
    const { zoom } = camera;
    const visibleRect = getVisibleRect(camera, viewport, 0);
    this.setView({
      isMoving,
      zoom,
      hasVisibleContent: hasContentIn(this.layout, visibleRect),
      elements: listAccessibleElements(this.layout, camera, visibleRect, { ...this.inputs, zoom }),
    });
  }

  private setView(view: CanvasView): void {
    this.view = view;
    this.viewListeners.forEach(listener => listener());
  }
}
