import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { formatVerificationCode } from '@/station/protocol/pairing';
import type { Pairing } from '@/station/StationTransport';

import { StepHeading } from './StepHeading';

const MIN_ILLUSTRATED_HEIGHT = 660;

/** The second touch of a double tap on the previous step must not confirm a code that nobody has read. */
export const CONFIRM_DELAY_MS = 800;

type CodeStepProps = { pairing: Pairing; onConfirm: () => void; onReject: () => void };

export function CodeStep({
  pairing: { stationName, verificationCode },
  onConfirm,
  onReject,
}: CodeStepProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const { t } = useLocale();
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const texts = { title: t('linking.code.title'), message: t('linking.code.message', { stationName }) };
  const confirmButton = <Button label={t('linking.code.confirm')} isDisabled={!canConfirm} onPress={onConfirm} />;
  const rejectButton = <Button label={t('linking.code.reject')} variant="plain" onPress={onReject} />;
  const stackedButtons = (
    <>
      {confirmButton}
      {rejectButton}
    </>
  );
  const code = (
    <Card style={styles.code}>
      <AppText variant="monoDisplay" allowFontScaling={false} aria-label={verificationCode.split('').join(' ')}>
        {formatVerificationCode(verificationCode)}
      </AppText>
    </Card>
  );

  // The code must be visible whenever its confirm button is, so in a short window only the texts scroll.
  if (height / fontScale < MIN_ILLUSTRATED_HEIGHT) {
    return (
      <>
        <ScrollContent>
          <StepHeading {...texts} />
        </ScrollContent>
        <Footer>
          {code}
          {width > height ? (
            <ButtonRow>
              {rejectButton}
              {confirmButton}
            </ButtonRow>
          ) : (
            stackedButtons
          )}
        </Footer>
      </>
    );
  }

  return (
    <StateMessage {...texts} icon={MonitorSmartphone} actions={stackedButtons}>
      {code}
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg, marginBottom: spacing.sm },
});
