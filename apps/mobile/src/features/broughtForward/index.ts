export { BroughtForwardGroup } from './BroughtForwardGroup';
export { BroughtForwardScreen } from './BroughtForwardScreen';
export { ShortEntryNotice } from './ShortEntryNotice';
