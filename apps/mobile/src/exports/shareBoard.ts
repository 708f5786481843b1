import { LIMITS } from '../api/generated/limits';
import { getUtf8Length } from '../api/utf8';
import { getFontStore } from '../canvas/render/renderContext';
import { renderBoardImage } from '../canvas/renderBoardImage';
import { showToast } from '../design/toast';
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
const LARGE_EXPORT_MESSAGE = `This file is over the ${LIMITS.maxImportBytes / 1e6} MB that Holt can import again. Other apps can still open it.`;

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
    const content =
      typeof response.data === 'string' ? response.data : JSON.stringify(response.data);
    const name = buildFileName(board.title, extension);
    await services.shareSheet.shareFile({ name, mimeType, content, encoding: 'utf8' });
    if (format === 'canvas' && getUtf8Length(content) > LIMITS.maxImportBytes) {
      showToast({ message: LARGE_EXPORT_MESSAGE, isError: true });
    }
  };
}
