import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/tokens';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import type { NearbyLink } from '@/station/groupLinks';
import type { DeviceLink } from '@/store/schemas/deviceLink';

import { LinkRow } from './LinkRow';

export type LinkHandlers = Record<'onLogIn' | 'onRelink' | 'onShowDetails', (link: DeviceLink) => void>;

export function NearbyLinkCard(props: NearbyLink & LinkHandlers): ReactNode {
  const { link, signalStrength, onLogIn, onRelink, onShowDetails } = props;
  const { biometricIcon } = useBiometricKind();
  const { t } = useLocale();
  const names = { stationName: link.stationName, accountName: link.accountName };
  const isLinked = link.state === 'linked';

  return (
    <Card>
      <View>
        <LinkRow link={link} signalStrength={signalStrength} onPress={() => onShowDetails(link)} />
        <Button
          label={t(isLinked ? 'stations.logIn' : 'stations.linkAgain')}
          accessibilityLabel={t(isLinked ? 'stations.logInLabel' : 'stations.linkAgainLabel', names)}
          icon={isLinked ? biometricIcon : Link}
          variant="secondary"
          onPress={() => (isLinked ? onLogIn(link) : onRelink(link))}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { margin: spacing.md + 2, marginTop: 0 },
});
