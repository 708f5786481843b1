import type { AppNavigation } from '../../navigation/routes';
import type { AppStore } from '../../state/store';
import type { PresenceChannel } from '../../sync/presenceChannel';
import type { CameraController } from '../camera/CameraController';
import type { BoardLayout } from '../scene/BoardLayout';
import type { ScenePublisher } from '../scene/ScenePublisher';

/** What the tools act on. */
export interface ToolContext {
  boardId: string;
  store: AppStore;
  navigation: AppNavigation;
  presence: PresenceChannel;
  layout: BoardLayout;
  cameraController: CameraController;
  publisher: ScenePublisher;
}
