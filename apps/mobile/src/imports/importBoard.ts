import type { Schemas } from '../api/types';
import type { LocalFile } from '../native/fileStorage';
import { getAccountPrefix } from '../state/accountStorage';
import type { AppThunk } from '../state/store';
import { refreshBoardList } from '../sync/boardCommands';

export type ImportResult = Schemas['ImportResult'];

export function importFile(file: LocalFile): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { services, apiClient }) => {
    const body = await services.fileStorage.createFormData(file);
    const response = await apiClient.postForm<ImportResult>('/boards/import', body);
    await dispatch(refreshBoardList());
    return response.data;
  };
}

/** A phone's FormData takes a file part only from a URI, so the text goes through a file. */
export function importText(text: string): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { services: { fileStorage } }) => {
    const path = `${getAccountPrefix(getState().session.userId ?? '')}import.txt`;
    await fileStorage.writeFile(path, text, 'utf8');
    try {
      const uri = await fileStorage.getUri(path);
      return await dispatch(importFile({ uri, name: 'Imported list.txt', mimeType: 'text/plain' }));
    } finally {
      await fileStorage.deletePath(path);
    }
  };
}
