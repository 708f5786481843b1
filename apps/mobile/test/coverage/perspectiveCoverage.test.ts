import { randomUUID } from 'node:crypto';

import { getPerspectiveCoverage } from '../../src/coverage/perspectiveCoverage';
import { createBoardState } from '../../src/records/boardState';
import { buildCardCreate, type CardFields } from '../../src/records/operations/cardOperations';
import { buildConnectionCreate } from '../../src/records/operations/connectionOperations';
import type { Card, Suggestion } from '../../src/records/types';
import { buildSnapshot, USER_ID } from '../records/boardFixtures';

const [CLUSTER_ID, CHILD_ID, GRANDCHILD_ID] = [randomUUID(), randomUUID(), randomUUID()];

function buildCard(id: string, title: string, fields: Partial<CardFields> = {}) {
  return buildCardCreate(id, { kind: 'idea', x: 0, y: 0, title, ...fields });
}

function buildSuggestion(anchorCardId: string, perspectiveId: string) {
  const fields = { state: 'dismissed', deletedAt: null, createdAt: '2027-01-10T09:00:00Z' };
  return { id: randomUUID(), anchorCardId, perspectiveId, ...fields } as Suggestion;
}

function getCoverage(suggestions: Suggestion[]) {
  const snapshot = buildSnapshot([
    buildCard(CLUSTER_ID, 'Where', { kind: 'cluster' }),
    buildCard(CHILD_ID, 'Station', { status: 'decided' }),
    buildCard(GRANDCHILD_ID, 'East exit', { status: 'decided' }),
    buildCard(randomUUID(), 'Money', { kind: 'cluster' }),
    buildCard(randomUUID(), 'Franchise', { kind: 'cluster', status: 'dropped' }),
    buildCard(randomUUID(), 'Permit?', { kind: 'sticky' }),
    buildCard(randomUUID(), 'Price?', { kind: 'sticky', status: 'decided' }),
    buildConnectionCreate(CLUSTER_ID, CHILD_ID),
    buildConnectionCreate(CHILD_ID, GRANDCHILD_ID),
  ]);
  const state = createBoardState(USER_ID, { ...snapshot, suggestions }, []);
  return getPerspectiveCoverage(state.visible.records);
}

const listTitles = (cards: Card[]) => cards.map(card => card.title);

it('credits a suggestion on a descendant to its cluster alone, and skips dropped clusters', () => {
  const { clusters } = getCoverage([buildSuggestion(GRANDCHILD_ID, 'sceptic')]);

  expect(
    clusters.map(({ cluster, perspectiveIds }) => [cluster.title, [...perspectiveIds]])
  ).toEqual([
    ['Money', []],
    ['Where', ['sceptic']],
  ]);
});

it('lists only unanswered questions', () => {
  expect(listTitles(getCoverage([]).openQuestions)).toEqual(['Permit?']);
});

it('lists the decided cards that have no suggestion', () => {
  const { unchallengedCards } = getCoverage([buildSuggestion(CHILD_ID, 'investor')]);

  expect(listTitles(unchallengedCards)).toEqual(['East exit']);
});
