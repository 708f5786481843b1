import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Card } from '../records/types';
import type { RootState } from '../state/store';

/** A card matches when it has one of the listed values in every list that is not empty. */
export interface CardFilter {
  categoryIds: string[];
  statuses: Card['status'][];
  tags: string[];
}

export const EMPTY_FILTER: CardFilter = { categoryIds: [], statuses: [], tags: [] };

const initialState: Record<string, CardFilter> = {};

export const filterSlice = createSlice({
  name: 'cardFilters',
  initialState,
  reducers: {
    setCardFilter(state, { payload }: PayloadAction<{ boardId: string; filter: CardFilter }>) {
      state[payload.boardId] = payload.filter;
    },
    clearCardFilter(state, { payload: boardId }: PayloadAction<string>) {
      delete state[boardId];
    },
  },
});

export const { setCardFilter, clearCardFilter } = filterSlice.actions;

export function selectCardFilter(state: RootState, boardId: string): CardFilter {
  return state.cardFilters[boardId] ?? EMPTY_FILTER;
}

export function countFilterValues({ categoryIds, statuses, tags }: CardFilter): number {
  return categoryIds.length + statuses.length + tags.length;
}

export function isFilterActive(filter: CardFilter): boolean {
  return countFilterValues(filter) > 0;
}

export function matchesFilter(card: Card, { categoryIds, statuses, tags }: CardFilter): boolean {
  return (
    (categoryIds.length === 0 || categoryIds.some(id => id === card.categoryId)) &&
    (statuses.length === 0 || statuses.includes(card.status)) &&
    (tags.length === 0 || tags.some(tag => card.tags.includes(tag)))
  );
}
