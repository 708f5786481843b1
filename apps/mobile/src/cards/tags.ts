/** Adds the comma-separated tags in `text`, without their leading "#" and without duplicates. */
export function mergeTags(tags: readonly string[], text: string): string[] {
  const mergedTags = [...tags];
  for (const part of text.split(/[,，、]/)) {
    const tag = part.replace(/^[\s#]+/, '').trim();
    if (tag && !mergedTags.some(existingTag => existingTag.toLowerCase() === tag.toLowerCase())) {
      mergedTags.push(tag);
    }
  }
  return mergedTags;
}
