import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { CardSegment } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import type { CollectionChange, RecordChange } from '@/setup-file/listChanges';
import { joinDetails } from '@/utils/text';

import { CollectionRow } from './CollectionRow';

const CHANGE_BADGES = { added: { tone: 'accent', icon: Plus }, changed: { tone: 'neutral', icon: Pencil } } as const;

function RecordChangeList({ recordChanges }: { recordChanges: RecordChange[] }): ReactNode {
  const { t } = useLocale();

  return (
    <RecyclingList
      data={recordChanges}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { name, type }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === recordChanges.length - 1}>
          <ListRow title={name} trailing={<Badge {...CHANGE_BADGES[type]} label={t(`setup.preview.${type}`)} />} />
        </CardSegment>
      )}
    />
  );
}

/** Counts the changes to one collection, and lists them in a sheet when pressed. */
export function CollectionChangeRow({ collectionName, recordChanges }: CollectionChange): ReactNode {
  const { t, languageTag } = useLocale();
  const { openOverlay } = useOverlays();

  function formatCount(type: RecordChange['type']): string | null {
    const { length } = recordChanges.filter((change) => change.type === type);
    return length > 0 ? t(`setup.preview.${type}Count`, { recordCount: length.toLocaleString(languageTag) }) : null;
  }

  const subtitle = joinDetails(formatCount('added'), formatCount('changed'));
  return (
    <CollectionRow
      collectionName={collectionName}
      subtitle={subtitle}
      hasChevron
      onPress={() =>
        openOverlay({
          presentation: 'fullSheet',
          title: t(`setup.collections.${collectionName}`),
          subtitle,
          renderContent: () => <RecordChangeList recordChanges={recordChanges} />,
        })
      }
    />
  );
}
