import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectCanEdit } from '../../records/selectors';
import type { RootState } from '../../state/store';

export type Tool = 'select' | 'shape' | 'pen' | 'eraser' | 'connect';

export interface Selection {
  cardIds: string[];
  strokeIds: string[];
}

/** What the user is doing on an open board. None of it is synchronised. */
export interface EditorState {
  tool: Tool;
  /** While `tool` is `connect`, the selection holds the first of the two cards. */
  selection: Selection;
  selectedConnectionId: string | null;
}

export const EMPTY_SELECTION: Selection = { cardIds: [], strokeIds: [] };

const DEFAULT_EDITOR: EditorState = {
  tool: 'select',
  selection: EMPTY_SELECTION,
  selectedConnectionId: null,
};

const initialState: Record<string, EditorState> = {};

export const editorSlice = createSlice({
  name: 'editors',
  initialState,
  reducers: {
    /** Every field that the payload omits returns to its default. */
    setEditorState(state, { payload }: PayloadAction<{ boardId: string } & Partial<EditorState>>) {
      const { boardId, ...fields } = payload;
      state[boardId] = { ...DEFAULT_EDITOR, ...fields };
    },
    resetEditorState(state, { payload: boardId }: PayloadAction<string>) {
      delete state[boardId];
    },
  },
});

export const { setEditorState, resetEditorState } = editorSlice.actions;

/** Someone who becomes a viewer loses their tool and selection. */
export function selectEditorState(state: RootState, boardId: string): EditorState {
  return (selectCanEdit(state, boardId) && state.editors[boardId]) || DEFAULT_EDITOR;
}

export function countSelected({ cardIds, strokeIds }: Selection): number {
  return cardIds.length + strokeIds.length;
}
