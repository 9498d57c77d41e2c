import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import type { BluetoothProblem } from '@/station/stationScanner';

/** A missing prerequisite, and the action that resolves it. */
export type PrerequisiteNotice = {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function useBluetoothNotice(problem: BluetoothProblem | null): PrerequisiteNotice | null {
  const { bluetooth, links } = useServices();
  const { t } = useLocale();
  if (!problem) return null;

  const label = t('common.openSettings');
  const openBluetoothSettings = { label, onPress: () => bluetooth.openSettings('bluetooth') };
  const presentations: Record<BluetoothProblem, Pick<PrerequisiteNotice, 'icon' | 'action'>> = {
    permission_required: {
      icon: Bluetooth,
      action: { label: t('stations.bluetooth.allow'), onPress: bluetooth.requestPermission },
    },
    permission_denied: { icon: BluetoothOff, action: { label, onPress: links.openAppSettings } },
    off: { icon: BluetoothOff, action: openBluetoothSettings },
    scan_failed: { icon: BluetoothOff, action: openBluetoothSettings },
    location_off: { icon: MapPinOff, action: { label, onPress: () => bluetooth.openSettings('location') } },
    unsupported: { icon: BluetoothOff },
  };

  return {
    ...presentations[problem],
    title: t(`stations.bluetooth.${problem}.title`),
    message: t(`stations.bluetooth.${problem}.message`),
  };
}
