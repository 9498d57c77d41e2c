import type { Group } from '@/store/schemas/group';
import type { Translate } from '@/translations/createTranslator';
import { createId } from '@/utils/createId';

const SUGGESTION_KEYS = ['service', 'kpis', 'statusDisplays'] as const;

/** The unsaved groups that the app offers while the user has none. */
export function createSuggestedGroups(t: Translate): Omit<Group, 'sortIndex'>[] {
  return SUGGESTION_KEYS.map((key) => ({ id: createId(), name: t(`groups.suggestions.${key}`) }));
}
