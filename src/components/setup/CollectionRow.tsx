import Barcode from 'lucide-react-native/icons/barcode';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Folder from 'lucide-react-native/icons/folder';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import type { CollectionName } from '@/setup-file/format';

const COLLECTION_ICONS = {
  systems: Server,
  groups: Folder,
  bookmarks: Bookmark,
  codes: Barcode,
  layouts: Image,
  paneSets: LayoutGrid,
};

type CollectionRowProps = Omit<ListRowProps, 'title' | 'leading'> & { collectionName: CollectionName };

export function CollectionRow({ collectionName, ...rowProps }: CollectionRowProps): ReactNode {
  const { t } = useLocale();

  return (
    <ListRow
      title={t(`setup.collections.${collectionName}`)}
      leading={<Tile icon={COLLECTION_ICONS[collectionName]} />}
      {...rowProps}
    />
  );
}
