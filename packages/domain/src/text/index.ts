export { countOf, formatCount, joinWords } from './text.format';
export { compactCode, compareText } from './text.service';
export { typedText } from './text.validation';
