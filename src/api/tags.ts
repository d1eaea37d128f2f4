import type { addTagTypes } from './generated';

export type CacheTag = (typeof addTagTypes)[number];
