import { compile, type HtmlToTextOptions } from 'html-to-text';

// A lone "<unknown>" or "a < b" is prose, so markup needs a closing tag, an image or an entity.
const INLINE_MARKUP = /<\/[a-z]\w*>|<img\s[^<>]*>|&(?:[a-z]\w+|#\d+|#x[\da-f]+);/i;
const LINE_BREAK_TAG = /<(?:br|hr|p|div|li|tr)(?:\s[^<>]*)?\/?>/i;
const HEADING_TAG_NAMES = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'block' },
    { selector: 'blockquote', format: 'paragraph' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' ' } },
    { selector: 'th', format: 'inlineSurround', options: { suffix: ' ' } },
    ...HEADING_TAG_NAMES.map((selector) => ({
      selector,
      format: 'paragraph',
      options: { leadingLineBreaks: 2 },
    })),
  ],
};

const convertHtml = compile(OPTIONS);
const convertInlineHtml = compile({ ...OPTIONS, preserveNewlines: true });

/** Converts HTML to plain text, and returns text without markup unchanged. */
export function convertToPlainText(text: string): string {
  if (LINE_BREAK_TAG.test(text)) return trimLines(convertHtml(text));
  return INLINE_MARKUP.test(text) ? trimLines(convertInlineHtml(text)) : text;
}

function trimLines(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim())
    .join('\n')
    .trim();
}
