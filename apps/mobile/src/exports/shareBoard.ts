import { getFontStore } from '../canvas/render/renderContext';
import { renderBoardImage } from '../canvas/renderBoardImage';
import type { Colors } from '../design/tokens';
import { truncateText } from '../design/unicode';
import { loadThumbnail } from '../photos/thumbnails';
import type { BoardRecords } from '../records/types';
import type { AppThunk } from '../state/store';
import { ensureBoardSynced } from '../sync/openBoard';

const TEXT_FORMATS = {
  markdown: { extension: 'md', mimeType: 'text/markdown' },
  canvas: { extension: 'canvas', mimeType: 'application/json' },
};
/** At 4 bytes a code point, this stays within a file system's 255 bytes for a name. */
const MAX_FILE_NAME_LENGTH = 60;

export type TextFormat = keyof typeof TEXT_FORMATS;

export function buildFileName(boardTitle: string, extension: string): string {
  const name = boardTitle.replace(/[\s/\\:*?"<>|#%.]+/g, ' ').trim();
  return `${truncateText(name, MAX_FILE_NAME_LENGTH) || 'Board'}.${extension}`;
}

export function shareBoardImage(records: BoardRecords, colors: Colors): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { base64 } = await renderBoardImage({
      records,
      colors,
      fontStore: getFontStore(services.fallbackFonts),
      loadPhoto: key =>
        dispatch(loadThumbnail({ boardId: records.board.id, key })).catch(() => null),
    });
    await services.shareSheet.shareFile({
      name: buildFileName(records.board.title, 'png'),
      mimeType: 'image/png',
      content: base64,
      encoding: 'base64',
    });
  };
}

export function shareBoardText(
  { board }: BoardRecords,
  format: TextFormat
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, apiClient }) => {
    await dispatch(ensureBoardSynced(board.id));
    const response = await apiClient.get<string | object>(`/boards/${board.id}/export`, {
      params: { format },
    });
    const { extension, mimeType } = TEXT_FORMATS[format];
    await services.shareSheet.shareFile({
      name: buildFileName(board.title, extension),
      mimeType,
      content: typeof response.data === 'string' ? response.data : JSON.stringify(response.data),
      encoding: 'utf8',
    });
  };
}
