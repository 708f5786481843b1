import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { LIMITS } from '../../apps/mobile/src/api/generated/limits';
import { buildCard } from '../../scripts/testAccount';
import { createStationBoard, subscribeAccount } from '../../scripts/testAssistant';
import { askBoard, giveConsent, openInterview } from '../support/assistant';
import { chooseMenuItem, getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

const SENTENCE = 'The council’s trading licence covers the forecourt but not the pavement. ';
const MAX_PARAGRAPH_LENGTH = 3000;

function buildText(length: number): string {
  return SENTENCE.repeat(Math.ceil(length / SENTENCE.length)).slice(0, length);
}

const LONG_TITLES = [buildText(LIMITS.maxCardTitleLength), 'W'.repeat(LIMITS.maxCardTitleLength)];

/** Replaces the reply to each POST to a path that ends in `path`. */
async function changeReplies<Reply>(
  page: Page,
  path: string,
  changeReply: (reply: Reply) => object
) {
  await page.route(`**/api/v1/**/${path}`, async route => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fulfill({ json: changeReply(await (await route.fetch()).json()) });
  });
}

test('the longest interview', async ({ page, openApp }) => {
  const question = buildText(LIMITS.maxInterviewQuestionLength);
  await changeReplies(page, 'questions', () => ({ questions: [question, question] }));
  await openApp();
  await openInterview(page);
  await page.getByRole('textbox', { name: 'Your idea' }).fill(buildText(LIMITS.maxSentenceLength));
  await getButton(page, 'Next').tap();
  await giveConsent(page);
  await page.getByLabel('Your answer').fill(buildText(LIMITS.maxInterviewAnswerLength));
  await captureScreen(page, 'interview-longest');
});

test('the longest chat', async ({ page, account, openApp }) => {
  const citedCardIds = LONG_TITLES.map(() => randomUUID());
  await createStationBoard(
    account,
    LONG_TITLES.map((title, index) => buildCard({ title }, citedCardIds[index]))
  );
  await changeReplies(page, 'chat', (answer: object) => ({
    ...answer,
    text: `Start here. ${buildText(MAX_PARAGRAPH_LENGTH - 12)}`,
    citedCardIds,
    gaps: LONG_TITLES,
  }));
  await openApp();
  await openBoard(page, 'Coffee bike');
  await getButton(page, 'Ask').tap();
  await askBoard(page, buildText(LIMITS.maxChatQuestionLength));
  await giveConsent(page);
  await expect(getButton(page, 'Report answer')).toBeInViewport();
  await captureScreen(page, 'ask-longest');
  await getButton(page, `Add as question: ${LONG_TITLES[1]}`).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ask-longest-end');
});

test('the longest plan', async ({ page, account, openApp }) => {
  await createStationBoard(account);
  await subscribeAccount(account);
  await changeReplies(page, 'plan', ({ plan }: { plan: object }) => ({
    plan: {
      ...plan,
      title: buildText(LIMITS.maxBoardTitleLength),
      sections: LONG_TITLES.map(heading => ({ heading, text: buildText(MAX_PARAGRAPH_LENGTH) })),
      gaps: LONG_TITLES,
      readCardCount: 212,
      unreadCardCount: 9788,
      hasImages: true,
    },
  }));
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Plan draft');
  await giveConsent(page);
  await expect(getButton(page, 'Copy')).toBeVisible();
  await captureScreen(page, 'plan-longest');
  await page.getByText(/^Stand-in assistant/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-longest-end');
});

test('the longest perspective', async ({ page, account, openApp }) => {
  await account.api.put(`/perspectives/${randomUUID()}`, {
    name: 'W'.repeat(LIMITS.maxPerspectiveNameLength),
    instruction: buildText(LIMITS.maxPerspectiveInstructionLength),
  });
  await openApp();
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', { name: /^Your perspectives/ }).tap();
  await captureScreen(page, 'perspectives-longest');
  await page.getByRole('button', { name: /^WWW/ }).tap();
  await captureScreen(page, 'perspective-editor-longest');
});
