import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { DiagnosticLogEntry } from '@/services/Diagnostics';
import { joinDetails } from '@/utils/text';

export function DiagnosticLogRow({ entry: { recordedAt, event } }: { entry: DiagnosticLogEntry }): ReactNode {
  const { t, languageTag } = useLocale();
  const { formatDateTime } = useDateFormat();

  if (event.type === 'crash') {
    return (
      <ListRow
        title={t(`diagnostics.crashSources.${event.source}`)}
        subtitle={joinDetails(formatDateTime(recordedAt), t(`diagnostics.errorKinds.${event.errorKind}`))}
        leading={<Tile icon={TriangleAlert} tone="danger" />}
      />
    );
  }
  return (
    <ListRow
      title={t(`diagnostics.operations.${event.operation}`)}
      subtitle={formatDateTime(recordedAt)}
      leading={<Tile icon={Timer} />}
      trailing={
        <AppText variant="monoCaption">
          {t('diagnostics.duration', { duration: event.durationMs.toLocaleString(languageTag) })}
        </AppText>
      }
    />
  );
}
