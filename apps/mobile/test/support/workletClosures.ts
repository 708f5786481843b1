import { cancelAnimation, isSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** These are worklets on a phone; Jest resolves their web builds, which are plain functions. */
const LIBRARY_WORKLETS: unknown[] = [cancelAnimation, scheduleOnRN];

interface Worklet {
  name: string;
  __workletHash: number;
  __closure?: unknown[];
  __initData?: { code: string; location: string };
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value;
}

/** The Babel plugin stores captured values by position, and their names in the worklet's code. */
function listCaptures(worklet: Worklet): [name: string, value: unknown][] {
  const code = worklet.__initData?.code ?? '';
  const names = /\[([^\]]*)\]=this\.__closure/.exec(code)?.[1]?.split(',') ?? [];
  return (worklet.__closure ?? [])
    .map((value, index): [string, unknown] => [names[index] ?? `${index}`, value])
    .filter(([name]) => name !== 'Skia' && !code.includes(`scheduleOnRN(${name}`));
}

/**
 * Lists the paths to everything that `value` holds or captures and a phone's UI thread cannot use:
 * class instances, and functions that are neither worklets nor `scheduleOnRN` targets.
 */
export function findUnsafeCaptures(value: unknown, path: string, visited = new Set()): string[] {
  if (Object(value) !== value || visited.has(value) || LIBRARY_WORKLETS.includes(value)) return [];
  visited.add(value);
  const visit = (entries: [string, unknown][]) =>
    entries.flatMap(([name, child]) => findUnsafeCaptures(child, `${path}.${name}`, visited));

  if (isWorklet(value)) {
    return value.__initData?.location.includes('node_modules') ? [] : visit(listCaptures(value));
  }
  if (typeof value === 'function') return [path];
  if (isSharedValue(value)) return visit([['value', value.value]]);
  const object = value as object;
  if ('__typename__' in object || ArrayBuffer.isView(object)) return [];
  const isPlain =
    Array.isArray(object) || Object.getPrototypeOf(object)?.constructor.name === 'Object';
  return isPlain ? visit(Object.entries(object)) : [path];
}
