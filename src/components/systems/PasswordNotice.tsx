import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/contexts/LocaleContext';
import type { System } from '@/store/schemas/system';

const CAUSE_TONES = { absent: 'accent', rejected: 'danger', unreadable: 'warning' } as const;

function getCause(system: System): keyof typeof CAUSE_TONES {
  if (system.secretRef === null) return 'absent';
  return system.loginState === 'rejected' ? 'rejected' : 'unreadable';
}

/** Explains why the editor asks for the password of `system`. */
export function PasswordNotice({ system }: { system: System }): ReactNode {
  const { t } = useLocale();
  const cause = getCause(system);

  return (
    <Banner
      tone={CAUSE_TONES[cause]}
      icon={KeyRound}
      title={t(`systems.passwordNotice.${cause}.title`)}
      message={t(`systems.passwordNotice.${cause}.message`)}
    />
  );
}
