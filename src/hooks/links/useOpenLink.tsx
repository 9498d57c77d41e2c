import { useNavigation } from '@react-navigation/native';

import type { LinkError, LinkResolution, LinkTarget } from '@/bookmarks/resolveDeepLink';
import { LinkTargetDetails } from '@/components/links/LinkTargetDetails';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useOpenScreen } from '@/hooks/useOpenScreen';

/** Returns `openLink`, which scanned and incoming links share. */
export function useOpenLink(): (resolution: LinkResolution) => void {
  const navigation = useNavigation();
  const { openBookmark, openPath } = useOpenScreen();
  const { showConfirmation, showOptionSheet } = useDialogs();
  const { t } = useLocale();

  // A GET request can operate equipment, so nothing is requested before the user confirms.
  async function confirmTarget(target: LinkTarget): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('links.confirmation.title'),
      message: t('links.confirmation.message'),
      details: <LinkTargetDetails {...target} />,
      confirmLabel: t('links.confirmation.open'),
    });
    if (isConfirmed) openPath(target.system.id, target.path);
  }

  function chooseTarget(targets: LinkTarget[]): void {
    showOptionSheet({
      title: t('links.chooseSystem'),
      subtitle: t('links.sharedAddress'),
      options: targets.map(({ system }, index) => ({
        value: index,
        label: system.name,
        description: system.username,
        leading: <Tile name={system.name} />,
      })),
      onSelect: (index) => targets[index] && confirmTarget(targets[index]),
    });
  }

  async function showError(error: LinkError): Promise<void> {
    const texts = { title: t(`links.errors.${error}.title`), message: t(`links.errors.${error}.message`) };
    if (error !== 'unknown_system') {
      await showConfirmation({ ...texts, confirmLabel: t('common.ok'), cancelLabel: null });
    } else if (await showConfirmation({ ...texts, confirmLabel: t('links.errors.unknown_system.import') })) {
      navigation.navigate('SetupImport');
    }
  }

  return (resolution) => {
    switch (resolution.type) {
      case 'bookmarked':
        return openBookmark(resolution.bookmark);
      case 'not_bookmarked':
        return confirmTarget(resolution.target);
      case 'multiple_systems':
        return chooseTarget(resolution.targets);
      case 'invalid_link':
        return showError(resolution.error);
    }
  };
}
