import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import { v5 as uuid5 } from 'uuid';

const BATCH_SIZE = 250;

export interface TestOperation {
  type: string;
  recordId?: string;
  fields?: Record<string, unknown>;
}

/** A user on the test server, for arranging and inspecting state through the API. */
export class TestAccount {
  readonly api: AxiosInstance;

  private constructor(
    readonly email: string,
    readonly token: string
  ) {
    this.api = axios.create({
      baseURL: `${process.env.TEST_SERVER_URL}/api/v1`,
      headers: { Authorization: `Bearer ${token}` },
    });
  }

  static async create(
    displayName = 'Owner',
    email = `${randomUUID()}@example.com`
  ): Promise<TestAccount> {
    const { data } = await axios.post(`${process.env.TEST_SERVER_URL}/dev/login`, {
      email,
      displayName,
    });
    return new TestAccount(email, data.token);
  }

  /** Returns the id of a new board that holds the result of `operations`. */
  async createBoard(title: string, operations: TestOperation[] = []): Promise<string> {
    const boardId = randomUUID();
    await this.api.post('/boards', { id: boardId, title });
    await this.applyOperations(boardId, operations);
    return boardId;
  }

  /** Applies `operations` in order, and throws if the server refuses one. */
  async applyOperations(boardId: string, operations: TestOperation[]): Promise<void> {
    let sinceRevision = 0;
    for (let start = 0; start < operations.length; start += BATCH_SIZE) {
      const now = new Date().toISOString();
      const { data } = await this.api.post(`/boards/${boardId}/operations`, {
        sinceRevision,
        sentAt: now,
        operations: operations.slice(start, start + BATCH_SIZE).map(operation => ({
          id: randomUUID(),
          recordId: randomUUID(),
          editedAt: now,
          ...operation,
        })),
      });
      const refusal = data.results.find((result: { errorCode: string | null }) => result.errorCode);
      if (refusal) throw new Error(`Operation was refused: ${JSON.stringify(refusal)}`);
      sinceRevision = data.changes.revision;
    }
  }

  /** Lets `member` join the board through its link. */
  async addMember(boardId: string, member: TestAccount, role: 'editor' | 'viewer'): Promise<void> {
    const linkAccess = role === 'editor' ? 'edit' : 'view';
    const { data } = await this.api.put(`/boards/${boardId}/sharing/link`, { linkAccess });
    await member.api.post('/join', { token: data.linkUrl.split('/').at(-1) });
  }

  /** Returns the whole board as a change set. */
  async getBoard(boardId: string) {
    return (await this.api.get(`/boards/${boardId}/changes`, { params: { sinceRevision: 0 } }))
      .data;
  }
}

export function buildCard(
  fields: Record<string, unknown>,
  cardId: string = randomUUID()
): TestOperation {
  return { type: 'card:upsert', recordId: cardId, fields: { kind: 'idea', x: 0, y: 0, ...fields } };
}

export function buildConnection(
  fromCardId: string,
  toCardId: string,
  label?: string
): TestOperation {
  return {
    type: 'connection:upsert',
    recordId: uuid5(toCardId, fromCardId),
    fields: { fromCardId, toCardId, label },
  };
}
