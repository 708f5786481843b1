import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Deployment, Service } from '../../../../scripts/deployment/deployment';
import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { keepRecoveryWithPhotos } from '../../src/photos/keepRecoveryWithPhotos';
import { createBoard } from '../../src/sync/boardCommands';
import { buildIdea } from '../records/boardFixtures';
import { getClientContent, getServerContent } from '../sync/boardContent';
import { getServerTitles } from '../sync/serverFixtures';
import { SyncClient } from '../sync/syncClient';
import type { Scenario } from './scenario';

/** Saves every offered version, and returns the card titles of each by its board's title. */
async function keepOfferedVersions(device: SyncClient, account: TestAccount) {
  const titlesByBoard: Record<string, string[]> = {};
  for (const { id, title, reason } of Object.values(device.getState().sync.recoveries)) {
    assert.equal(reason, 'backupRestored');
    const copyId = await device.store.dispatch(keepRecoveryWithPhotos(id, title));
    await device.waitUntilIdle();
    titlesByBoard[title] = await getServerTitles(account, copyId);
  }
  return titlesByBoard;
}

async function restoreBehindDevice(deployment: Deployment, database: Service, server: Service) {
  const dumpPath = path.join(deployment.directory, 'holt.dump');
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Edited', [buildCard({ title: 'In the backup' })]);
  await account.createBoard('Unchanged', [buildCard({ title: 'In the backup' })]);
  execFileSync('pg_dump', ['--format=custom', `--file=${dumpPath}`, database.url]);

  const device = await SyncClient.start({ serverUrl: server.url, token: account.token });
  try {
    await device.openBoard(boardId);
    device.applyEdit(boardId, buildIdea('After the backup'));
    device.store.dispatch(createBoard('Created', [buildIdea('On a later board')]));
    await device.waitUntilIdle();
    await server.process.stop();
    device.applyEdit(boardId, buildIdea('Unsent'));

    execFileSync('pg_restore', [
      '--clean',
      '--single-transaction',
      `--dbname=${database.url}`,
      dumpPath,
    ]);
    await deployment.runHoltCommand(database, 'new-epoch');
    await server.process.start();
    await device.waitUntilIdle();

    assert.deepEqual(await getServerTitles(account, boardId), ['In the backup', 'Unsent']);
    assert.deepEqual(
      getClientContent(device.getRecords(boardId)),
      getServerContent(await account.getBoard(boardId))
    );
    assert.deepEqual(await keepOfferedVersions(device, account), {
      Edited: ['After the backup', 'In the backup', 'Unsent'],
      Created: ['On a later board'],
    });
  } finally {
    await device.stop();
  }
}

export const BACKUP_SCENARIOS: Record<string, Scenario> = {
  'backup restored behind a device': async ({ deployment, database }) => {
    // A database and a server of its own, since a restore discards the session's edits by design.
    const ownDatabase = { ...database, url: `${database.url}_restored` };
    const sharedServerUrl = process.env.TEST_SERVER_URL;
    const server = await deployment.startDevServer(ownDatabase);
    try {
      await restoreBehindDevice(deployment, ownDatabase, server);
    } finally {
      process.env.TEST_SERVER_URL = sharedServerUrl;
      await server.process.stop();
    }
  },
};
