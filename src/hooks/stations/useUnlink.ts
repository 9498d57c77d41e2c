import { useState } from 'react';

import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useStations } from '@/contexts/StationsContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTrySave } from '@/hooks/useTrySave';
import { type UnlinkOutcome, unlinkStation } from '@/station/unlinkStation';
import type { DeviceLink } from '@/store/schemas/deviceLink';

type Unlink = { isUnlinking: boolean; confirmUnlink: () => Promise<void> };

export function useUnlink(link: DeviceLink, onUnlinked: () => void): Unlink {
  const { dependencies, scanner } = useStations();
  const { showConfirmation } = useDialogs();
  const { biometricKind } = useBiometricKind();
  const { t } = useLocale();
  const showToast = useShowToast();
  const trySave = useTrySave();
  const [isUnlinking, setIsUnlinking] = useState(false);
  const names = { stationName: link.stationName, accountName: link.accountName };
  const question = t('stations.unlink.title', names);

  function askToUnlink(title: string, message: string): Promise<boolean> {
    return showConfirmation({ title, message, confirmLabel: t('stations.unlink.action'), isDestructive: true });
  }

  async function removeLink(isNearby: boolean): Promise<UnlinkOutcome> {
    const outcome = await unlinkStation(dependencies, { link, isNearby, promptMessage: question });
    if (outcome !== 'canceled') return outcome;
    const message = t(`stations.unlink.unconfirmed.message.${biometricKind}`, names);
    return (await askToUnlink(t('stations.unlink.unconfirmed.title'), message)) ? removeLink(false) : outcome;
  }

  function reportOutcome(outcome: UnlinkOutcome): void {
    if (outcome === 'canceled') return;
    onUnlinked();
    if (outcome === 'unlinked') {
      showToast({ tone: 'success', message: t('stations.unlink.done', names) });
      return;
    }
    void showConfirmation({
      title: t('stations.unlink.stillListed.title'),
      message: t('stations.unlink.stillListed.message', names),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  async function confirmUnlink(): Promise<void> {
    if (!(await askToUnlink(question, t('stations.unlink.message', names)))) return;
    const isNearby = scanner.getState().stations.some(({ stationId }) => stationId === link.stationId);
    setIsUnlinking(true);
    await trySave(async () => reportOutcome(await removeLink(isNearby)));
    setIsUnlinking(false);
  }

  return { isUnlinking, confirmUnlink: useSingleFlight(confirmUnlink) };
}
