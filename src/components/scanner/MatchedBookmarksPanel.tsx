import type { ReactNode } from 'react';

import { BookmarkRow } from '@/components/bookmarks/BookmarkRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/contexts/LocaleContext';
import type { Bookmark } from '@/store/schemas/bookmark';

import { ScanResultPanel } from './ScanResultPanel';

type MatchedBookmarksPanelProps = {
  title: string;
  codeValue: string;
  bookmarks: Bookmark[];
  onSelect: (bookmark: Bookmark) => void;
  onScanAgain: () => void;
};

export function MatchedBookmarksPanel({
  bookmarks,
  onSelect,
  onScanAgain,
  ...panelProps
}: MatchedBookmarksPanelProps): ReactNode {
  const { t } = useLocale();

  return (
    <ScanResultPanel {...panelProps}>
      <Card>
        {bookmarks.map((bookmark) => (
          <BookmarkRow key={bookmark.id} bookmark={bookmark} hasChevron onPress={() => onSelect(bookmark)} />
        ))}
      </Card>
      <Button label={t('scanner.scanAgain')} variant="secondary" onPress={onScanAgain} />
    </ScanResultPanel>
  );
}
