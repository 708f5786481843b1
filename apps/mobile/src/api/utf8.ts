// Hermes has TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export function getUtf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}
