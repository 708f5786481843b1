import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import * as toast from '../../src/design/toast';
import { shareBoardText } from '../../src/exports/shareBoard';
import { openOnDevice, stopClients } from '../sync/serverFixtures';

afterEach(stopClients);

it.each([
  [320, 0],
  [340, 1],
])('warns about exporting %i cards of 15 kB %i times', async (cardCount, expectedCount) => {
  const showToast = jest.spyOn(toast, 'showToast').mockReset().mockImplementation();
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Large');
  const client = await openOnDevice(account, boardId);
  const fields = { title: 'Notes', notes: '咖'.repeat(5_000) };
  for (let count = 0; count < cardCount; count += 20) {
    await account.applyOperations(
      boardId,
      Array.from({ length: 20 }, () => buildCard(fields))
    );
  }

  await client.store.dispatch(shareBoardText(client.getRecords(boardId), 'canvas'));

  expect(showToast).toHaveBeenCalledTimes(expectedCount);
});
