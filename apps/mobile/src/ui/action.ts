import type { IconName } from './Icon';

/** Something that a part of the kit offers to do, drawn as that part sees fit. */
export type Action = { label: string; onPress: () => void; icon?: IconName };
