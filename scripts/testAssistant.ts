import { randomUUID } from 'node:crypto';
import { buildCard, type TestAccount, type TestOperation } from './testAccount';

export const SCEPTIC_ID = '00000000-0000-4000-8000-000000000004';

export const STATION_TITLE = 'Park at the station exit';

/** Creates "Coffee bike", which has one card and no pricing, plus the result of `operations`. */
export async function createStationBoard(account: TestAccount, operations: TestOperation[] = []) {
  const cardId = randomUUID();
  const card = buildCard({ title: STATION_TITLE, notes: '4,000 commuters pass by.' }, cardId);
  return { cardId, boardId: await account.createBoard('Coffee bike', [card, ...operations]) };
}

/** Resolves to the title of the pending suggestion. */
export async function requestSuggestion(
  account: TestAccount,
  boardId: string,
  cardId: string
): Promise<string> {
  await account.api.post(`/boards/${boardId}/suggest`, { cardId, perspectiveId: SCEPTIC_ID });
  const { suggestions } = await account.getBoard(boardId);
  return suggestions.find(({ state }: { state: string }) => state === 'pending').title;
}

/** Uses the ten free suggestions on a board that is then deleted. */
export async function exhaustSuggestionQuota(account: TestAccount) {
  const { boardId, cardId } = await createStationBoard(account);
  for (let count = 0; count < 10; count++) await requestSuggestion(account, boardId, cardId);
  await account.api.delete(`/boards/${boardId}`);
}

export async function subscribeAccount(account: TestAccount) {
  await account.api.post('/billing/receipts', { receipt: `sandbox:monthly:${randomUUID()}` });
}
