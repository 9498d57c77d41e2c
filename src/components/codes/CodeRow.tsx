import Barcode from 'lucide-react-native/icons/barcode';
import QrCode from 'lucide-react-native/icons/qr-code';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { CodeInput } from '@/store/schemas/bookmarkCode';
import type { Translate } from '@/translations/createTranslator';
import { joinDetails } from '@/utils/text';

type CodeRowProps = {
  code: CodeInput;
  /** The other bookmarks that have this code. */
  otherBookmarks: Bookmark[];
  onRemove: () => void;
};

function describeSharing(t: Translate, [firstBookmark, ...remainingBookmarks]: Bookmark[]): string | null {
  if (!firstBookmark) return null;
  const otherCount = remainingBookmarks.length;
  return t(otherCount > 0 ? 'scanner.field.sharedWithMore' : 'scanner.field.shared', {
    title: firstBookmark.title,
    otherCount,
  });
}

export function CodeRow({ code: { value, format }, otherBookmarks, onRemove }: CodeRowProps): ReactNode {
  const { t } = useLocale();

  return (
    <ListRow
      title={value}
      titleVariant="monoBody"
      subtitle={joinDetails(
        format === 'other' ? null : t(`scanner.formats.${format}`),
        describeSharing(t, otherBookmarks),
      )}
      leading={<Tile icon={format === 'qr' || format === 'datamatrix' ? QrCode : Barcode} />}
      action={<IconButton icon={X} label={t('scanner.field.remove', { value })} variant="muted" onPress={onRemove} />}
    />
  );
}
