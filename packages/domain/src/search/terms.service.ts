import { compactCode } from '../text/text.service';
import { foldText } from './fold.service';

/** One word or quoted phrase of a search. */
export type SearchTerm = {
  /** Folded. */
  text: string;
  /** Whether folded text holds the term. */
  isIn: (text: string) => boolean;
  /** The term as part of a tail or model, which are found with or without their hyphens. */
  code: string | null;
};

const SHORT_TERM = 2;
const PHRASE_OR_WORD = /"([^"]*)("?)|[^\s"]+/g;
const [WORD_CHARACTER, DIGIT] = [/[a-z0-9]/, /\d/];

/** Finds `term` where the characters on its two sides do not match `before` and `after`. */
function standingApart(term: string, before: RegExp, after: RegExp | null) {
  return (text: string) => {
    for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + 1)) {
      const runsOn = before.test(text.charAt(at - 1)) || after?.test(text.charAt(at + term.length));
      if (!runsOn) return true;
    }
    return false;
  };
}

/** Any run of spaces or line breaks parts its words. One still being typed may end mid-word. */
function asPhrase(phrase: string, isClosed: boolean) {
  const isIn = standingApart(phrase, WORD_CHARACTER, isClosed ? WORD_CHARACTER : null);
  const [firstWord = '', nextWord] = phrase.split(' ');
  if (!nextWord) return isIn;
  return (text: string) =>
    text.includes(firstWord) && text.includes(nextWord) && isIn(text.replace(/\s+/g, ' '));
}

/**
 * A word is found anywhere, and a phrase as whole words. Beside other words, one or two characters
 * would be in nearly every tail and model, so they must be a whole number or the start of a word:
 * the 6 of `table 6` is not the 6 of `HH-60M`.
 */
export function searchTerms(query: string): SearchTerm[] {
  const typed = [...foldText(query).matchAll(PHRASE_OR_WORD)];
  return typed.flatMap(([word, phrase, closingQuote]): SearchTerm | [] => {
    const text = (phrase ?? word).trim().replace(/\s+/g, ' ');
    if (text === '') return [];
    const isShort = text.length <= SHORT_TERM;
    const code = compactCode(text) || text;
    if (phrase !== undefined) {
      return { text, isIn: asPhrase(text, closingQuote !== ''), code: isShort ? null : code };
    }
    if (!isShort || typed.length === 1) return { text, code, isIn: (all) => all.includes(text) };
    const isIn = /^\d+$/.test(text)
      ? standingApart(text, DIGIT, DIGIT)
      : standingApart(text, WORD_CHARACTER, null);
    return { text, isIn, code: null };
  });
}
