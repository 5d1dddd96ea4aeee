export { countOf, formatCount, joinWords, onOneLine } from './text.format';
export { compactCode, compareText } from './text.service';
export { typedText } from './text.validation';
