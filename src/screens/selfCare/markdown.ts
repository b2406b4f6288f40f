import {MarkdownIt} from 'react-native-markdown-display';

const WORD_JOINER = '\u2060';
const BOLD_SPAN = /\*\*([^*\s](?:[^*\n]*[^*\s\\])?)\*\*/g;

/** Parses the syntax that the server accepts in an article. */
export const markdownParser = MarkdownIt().disable([
  'backticks',
  'code',
  'fence',
  'table',
]);

/**
 * CommonMark does not close `**` between punctuation and a letter, as in `**注意。**痛み`,
 * and Japanese has no spaces to avoid that. An invisible character inside each marker does.
 */
export function padBoldMarkers(markdown: string): string {
  return markdown.replace(BOLD_SPAN, `**${WORD_JOINER}$1${WORD_JOINER}**`);
}

export function removeMarkerPadding(text: string): string {
  return text.replaceAll(WORD_JOINER, '');
}
