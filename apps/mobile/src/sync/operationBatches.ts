import { LIMITS } from '../api/generated/limits';
import { getUtf8Length } from '../api/utf8';
import type { OutboxEntry } from './storage/outbox';

/** Room for the request's other fields. */
const ENVELOPE_BYTES = 1_000;

/** The leading operation entries that fit in one request; always at least the first. */
export function takeOperationBatch(entries: Iterable<OutboxEntry>): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let byteLength = ENVELOPE_BYTES;
  for (const entry of entries) {
    if (entry.kind !== 'operation' || batch.length === LIMITS.maxOperationsPerRequest) {
      break;
    }
    byteLength += getUtf8Length(JSON.stringify(entry.operation)) + 1;
    if (batch.length > 0 && byteLength > LIMITS.maxRequestBytes) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
