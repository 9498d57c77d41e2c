import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import type { SystemForm } from '@/hooks/systems/useSystemForm';

export function LoginOptions({ form }: { form: SystemForm }): ReactNode {
  const { t } = useLocale();
  const { biometricKind } = useBiometricKind();

  return (
    <Card>
      <SwitchRow
        title={t('systems.editor.autoLogin')}
        subtitle={t('systems.editor.autoLoginHint')}
        value={form.values.autoLogin}
        onValueChange={(autoLogin) => form.changeValues({ autoLogin })}
      />
      <SwitchRow
        title={t(`systems.editor.biometrics.${biometricKind}`)}
        subtitle={t('systems.editor.biometricsHint')}
        value={form.values.requiresBiometrics}
        onValueChange={form.changeRequiresBiometrics}
      />
    </Card>
  );
}
