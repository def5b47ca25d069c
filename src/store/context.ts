import type { Context } from '../engine/outcome';
import { newId } from '../platform/newId';

// Date.now, since a monotonic clock stops while the phone sleeps.
export const engineContext = (): Context => ({ now: Date.now(), newId });
