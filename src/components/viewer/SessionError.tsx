import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useViewerRemedies } from '@/hooks/viewer/useViewerRemedies';
import type { ViewerModel } from '@/hooks/viewer/useViewerSession';
import type { ViewerError } from '@/scada/viewer/viewerDisplay';
import type { Bookmark } from '@/store/schemas/bookmark';

import { ERROR_STYLES } from './viewerProblems';

type SessionErrorProps = { viewer: ViewerModel; error: ViewerError; bookmark?: Bookmark; isCompact: boolean };

export function SessionError({ viewer, error, bookmark, isCompact }: SessionErrorProps): ReactNode {
  const { t } = useLocale();
  const { icon, tone, remedies } = ERROR_STYLES[error];
  const size = isCompact ? 'compact' : 'regular';
  const values = { system: viewer.system.name, host: viewer.system.host, status: viewer.state.httpErrorStatus ?? '' };
  const primaryVariant = error === 'unreachable' ? 'secondary' : 'primary';
  const buttons = useViewerRemedies(viewer, remedies, bookmark).map((remedy, index) => (
    <Button key={remedy.label} {...remedy} size={size} variant={index === 0 ? primaryVariant : 'plain'} />
  ));

  return (
    <StateMessage
      size={size}
      icon={icon}
      tone={tone}
      title={t(`viewer.errors.${error}.title`, values)}
      message={t(`viewer.errors.${error}.message`, values)}
      actions={isCompact ? <View style={styles.compactButtons}>{buttons}</View> : buttons}
    >
      {error === 'certificate' && (
        <Card>
          <View style={styles.instructions}>
            <AppText variant="section">{t('viewer.certificateHelp.title')}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(Platform.OS === 'ios' ? 'viewer.certificateHelp.ios' : 'viewer.certificateHelp.android')}
            </AppText>
          </View>
        </Card>
      )}
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  compactButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  instructions: { gap: spacing.xs, padding: spacing.lg },
});
