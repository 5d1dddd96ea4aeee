import { createElement, type ReactNode } from 'react';

const HYPHENATED_CODE = /\b((?:[A-Z]{1,4}|2408)-\d[\dA-Z]{0,4})\b/;
const style = { whiteSpace: 'nowrap' };

export function noBreakHyphens(text: ReactNode): ReactNode {
  if (typeof text !== 'string' || !text.includes(' ') || !HYPHENATED_CODE.test(text)) return text;
  // Splitting on a group leaves the codes at the odd places.
  return text
    .split(HYPHENATED_CODE)
    .map((part, key) => (key % 2 === 0 ? part : createElement('span', { key, style }, part)));
}
