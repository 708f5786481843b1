import { categoryColors, namedCategoryColors } from '../design/tokens';
import { buildCategoryCreate } from '../records/operations/categoryOperations';
import { getNextOrder } from '../records/operations/checklistOperations';
import { selectCategories } from '../records/selectors';
import type { AppThunk } from '../state/store';
import { applyEdit } from '../sync/edits';

/** Adds a category in the first unused colour. Returns its id, or null when it is refused. */
export function addCategory(boardId: string): AppThunk<string | null> {
  return (dispatch, getState, { generateId }) => {
    const categories = selectCategories(getState(), boardId);
    const usedColors = new Set(categories.map(category => category.color.toUpperCase()));
    const categoryId = generateId();
    const operation = buildCategoryCreate(categoryId, {
      name: 'New category',
      color: categoryColors.find(color => !usedColors.has(color)) ?? namedCategoryColors.Stone,
      order: getNextOrder(categories),
    });
    return dispatch(applyEdit(boardId, [operation])) ? categoryId : null;
  };
}
