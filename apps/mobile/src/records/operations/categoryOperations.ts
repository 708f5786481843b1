import type { Category, OperationDraft } from '../types';

export type CategoryFields = Pick<Category, 'name' | 'color' | 'order'>;

export function buildCategoryCreate(categoryId: string, fields: CategoryFields): OperationDraft {
  return { type: 'category:upsert', recordId: categoryId, fields };
}

export function buildCategoryUpdate(
  categoryId: string,
  fields: Partial<CategoryFields>
): OperationDraft {
  return { type: 'category:upsert', recordId: categoryId, fields };
}

export function buildCategoryDelete(categoryId: string): OperationDraft {
  return { type: 'category:delete', recordId: categoryId, fields: {} };
}

export function buildCategoryRestore(categoryId: string): OperationDraft {
  return { type: 'category:restore', recordId: categoryId, fields: {} };
}
