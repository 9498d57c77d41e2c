import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useTrySave } from '@/hooks/useTrySave';
import { createTileServerSchema, setTileServer } from '@/map/tileServer';
import { parseUrl } from '@/scada/urls';

const EXAMPLE_TEMPLATE = 'tiles.example.com/{z}/{x}/{y}.png';

export function TileServerRow(): ReactNode {
  const { files } = useServices();
  const { showTextPrompt } = useDialogs();
  const { t } = useLocale();
  const trySave = useTrySave();
  const urlTemplate = useStoreValue((data) => data.settings.tileUrlTemplate);

  function promptForAddress(): void {
    showTextPrompt({
      title: t('map.tileServer.title'),
      subtitle: t('map.tileServer.description'),
      field: {
        label: t('map.tileServer.label'),
        hint: t('map.tileServer.hint'),
        kind: 'identifier',
        keyboardType: 'url',
        placeholder: EXAMPLE_TEMPLATE,
      },
      initialValue: urlTemplate ?? '',
      schema: createTileServerSchema(t),
      submitLabel: t('common.save'),
      onSubmit: (template) => trySave((store) => setTileServer(store, files, template === '' ? null : template)),
    });
  }

  return (
    <ListRow
      title={t('map.tileServer.title')}
      subtitle={urlTemplate === null ? t('map.tileServer.none') : parseUrl(urlTemplate)?.host}
      leading={<Tile icon={MapIcon} />}
      hasChevron
      onPress={promptForAddress}
    />
  );
}
