import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';

import type { Scenario, ScenarioContext } from './scenario';

const SCEPTIC_ID = '00000000-0000-4000-8000-000000000004';
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64'
);

async function requestStatus(
  { servers, session }: ScenarioContext,
  method: string,
  path: string,
  data: unknown
): Promise<number> {
  const url = `${servers[0].url}/api/v1/boards/${session.boardId}${path}`;
  return (await session.owner.api.request({ method, url, data, validateStatus: null })).status;
}

// SMTP and the model server are closed ports throughout the run.
export const SERVICE_SCENARIOS: Record<string, Scenario> = {
  'photo store failing': async context => {
    const { photoDirectory } = context.deployment;
    const path = `/photos/${randomUUID()}`;
    const form = new FormData();
    form.append('file', new File([ONE_PIXEL_PNG], 'photo.png'));
    rmSync(photoDirectory, { recursive: true, force: true });
    writeFileSync(photoDirectory, '');
    const failedStatus = await requestStatus(context, 'PUT', path, form);
    rmSync(photoDirectory);
    const retriedStatus = await requestStatus(context, 'PUT', path, form);
    assert.deepEqual([failedStatus, retriedStatus], [503, 200]);
  },

  'SMTP failing': async context => {
    const { owner, boardId } = context.session;
    const invitation = { email: 'invited@example.com', role: 'editor' };
    assert.equal(await requestStatus(context, 'POST', '/sharing/invitations', invitation), 503);
    assert.deepEqual((await owner.api.get(`/boards/${boardId}/sharing`)).data.invitations, []);
  },

  'model server failing': async context => {
    const { owner, boardId } = context.session;
    await context.session.waitUntilSaved();
    const cardId = (await owner.getBoard(boardId)).cards[0].id;
    const { data: accountBefore } = await owner.api.get('/account');
    const status = await requestStatus(context, 'POST', '/suggest', {
      cardId,
      perspectiveId: SCEPTIC_ID,
    });
    assert.ok(status === 502 || status === 503, `status is ${status}`);
    assert.deepEqual((await owner.api.get('/account')).data, accountBefore);
  },
};
