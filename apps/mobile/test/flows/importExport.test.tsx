import { screen, waitFor } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function importText(text: string) {
  const services = await renderApp({ account: await TestAccount.create() });
  await screen.findByText('Start your first idea');
  await pressButton('New board');
  await pressButton(/^Import/);
  await typeText('Text to import', text);
  await pressButton('Import as a new board');
  return services;
}

it('imports a pasted list and exports it as Markdown', async () => {
  const { shareSheet } = await importText('Market\n\tStall');

  await pressButton('Board menu');
  await pressButton('Export');
  await pressButton(/^Markdown/);

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toMatchObject([
      { name: 'Market.md', content: '# Market\n\n## Market\n\n- Stall\n' },
    ])
  );
});

it('names the cause of a refused import', async () => {
  await importText('<opml><body>');

  expect(await screen.findByText(/isn’t valid OPML/)).toBeOnTheScreen();
});
