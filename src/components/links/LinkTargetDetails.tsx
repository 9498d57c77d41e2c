import type { ReactNode } from 'react';

import type { LinkTarget } from '@/bookmarks/resolveDeepLink';
import { Card } from '@/components/ui/Card';
import { CodeBlock } from '@/components/ui/CodeBlock';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { formatSystemAddress } from '@/scada/address';
import { formatBookmarkPath } from '@/scada/urls';

/** The path is never truncated, because its end can hold a command. */
export function LinkTargetDetails({ system, path }: LinkTarget): ReactNode {
  const { t } = useLocale();

  return (
    <>
      <Card>
        <ListRow
          title={system.name}
          subtitle={formatSystemAddress(system)}
          subtitleVariant="monoCaption"
          leading={<Tile name={system.name} />}
        />
      </Card>
      <CodeBlock text={formatBookmarkPath(path) || t('bookmarks.startPage')} />
    </>
  );
}
