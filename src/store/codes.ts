import { createId } from '@/utils/createId';

import type { Store } from './createStore';
import type { CodeInput } from './schemas/bookmarkCode';

export function addCode(store: Store, bookmarkId: string, { value, format }: CodeInput): void {
  store.updateData(({ codes }) => ({ codes: [...codes, { id: createId(), bookmarkId, value, format }] }));
}
