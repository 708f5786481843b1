import { LIMITS } from '../api/generated/limits';
import type { OutboxEntry } from './storage/outbox';

/** Room for the request's other fields. */
const ENVELOPE_BYTES = 1_000;
const MAX_BYTES_PER_UTF16_UNIT = 3;

/** An upper bound on the UTF-8 length. */
function estimateByteLength(json: string): number {
  const nonAsciiCount = json.match(/[^ -~]/g)?.length ?? 0;
  return json.length + nonAsciiCount * (MAX_BYTES_PER_UTF16_UNIT - 1);
}

/** The leading operation entries that fit in one request; always at least the first. */
export function takeOperationBatch(entries: Iterable<OutboxEntry>): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let byteLength = ENVELOPE_BYTES;
  for (const entry of entries) {
    if (entry.kind !== 'operation' || batch.length === LIMITS.maxOperationsPerRequest) {
      break;
    }
    byteLength += estimateByteLength(JSON.stringify(entry.operation)) + 1;
    if (batch.length > 0 && byteLength > LIMITS.maxRequestBytes) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
