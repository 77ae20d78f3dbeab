export type MarkupTag = 'highlight' | 'bold';

export type MarkupSegment = { text: string; tag: MarkupTag | null };

const ELEMENT_PATTERN = /(<highlight>[^<]*<\/highlight>|<bold>[^<]*<\/bold>)/;
const TAG_PATTERN = /<\/?(?:highlight|bold)>/g;
const MARKUP_TAGS: MarkupTag[] = ['highlight', 'bold'];

/** Encodes the characters that parseMarkup would read as syntax. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<]/g, character => `&#${character.charCodeAt(0)};`);
}

function unescapeMarkup(text: string): string {
  return text.replace(/&#(\d+);/g, (_, code: string) =>
    String.fromCharCode(Number(code)),
  );
}

/** Splits `markup` at its highlight and bold elements, which do not nest. */
export function parseMarkup(markup: string): MarkupSegment[] {
  return markup
    .split(ELEMENT_PATTERN)
    .filter(part => part !== '')
    .map(part => ({
      text: unescapeMarkup(part.replace(TAG_PATTERN, '')),
      tag: MARKUP_TAGS.find(tag => part.startsWith(`<${tag}>`)) ?? null,
    }));
}
