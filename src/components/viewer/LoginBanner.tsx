import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/contexts/LocaleContext';
import { useViewerRemedies } from '@/hooks/viewer/useViewerRemedies';
import type { ViewerModel } from '@/hooks/viewer/useViewerSession';
import { parseUrl } from '@/scada/urls';
import type { LoginNotice } from '@/scada/viewer/viewerState';

import { LOGIN_NOTICE_STYLES } from './viewerProblems';

/** Stands above a login form, which the user can always fill in by hand. */
export function LoginBanner({ viewer, notice }: { viewer: ViewerModel; notice: LoginNotice }): ReactNode {
  const { t } = useLocale();
  const { system, state } = viewer;
  const { icon, tone, remedies } = LOGIN_NOTICE_STYLES[notice];
  const [primaryRemedy, secondaryRemedy] = useViewerRemedies(viewer, remedies);
  const values = {
    system: system.name,
    username: system.username,
    origin: parseUrl(state.page?.url ?? '')?.origin ?? '',
  };

  return (
    <Banner
      shape="bar"
      tone={tone}
      icon={icon}
      title={t(`viewer.notices.${notice}.title`, values)}
      message={t(`viewer.notices.${notice}.message`, values)}
    >
      {primaryRemedy && (
        <>
          {secondaryRemedy && <Button {...secondaryRemedy} size="compact" variant="dangerSecondary" />}
          <Button
            {...primaryRemedy}
            size="compact"
            variant={tone === 'danger' || tone === 'warning' ? tone : 'primary'}
          />
        </>
      )}
    </Banner>
  );
}
