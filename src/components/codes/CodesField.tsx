import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { CodeInput } from '@/store/schemas/bookmarkCode';

type CodesFieldProps = {
  /** null for a bookmark that is not saved yet. */
  bookmarkId: string | null;
  codes: CodeInput[];
  onChange: (codes: CodeInput[]) => void;
};

export function CodesField({ codes }: CodesFieldProps): ReactNode {
  return (
    <Card>
      {codes.map(({ value }) => (
        <ListRow key={value} title={value} titleVariant="monoBody" />
      ))}
    </Card>
  );
}
