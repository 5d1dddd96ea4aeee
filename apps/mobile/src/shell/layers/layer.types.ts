/** Where a browser's focus goes the first time that a layer is on top. */
export type FirstFocus = 'nowhere' | 'layer' | 'button';
