import { useNavigation } from '@react-navigation/native';

import { HttpLoginForm } from '@/components/viewer/HttpLoginForm';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import type { Bookmark } from '@/store/schemas/bookmark';

import type { ViewerModel } from './useViewerSession';

export type RemedyName =
  | 'retry'
  | 'confirmBiometrics'
  | 'logIn'
  | 'logInAgain'
  | 'logInByHand'
  | 'editSystem'
  | 'correctLogin'
  | 'enterPassword'
  | 'editBookmark';

type Remedy = { label: string; onPress: () => void };

/** The buttons for `names`, without those that do not apply to this system or screen. */
export function useViewerRemedies(
  { system, session }: ViewerModel,
  names: RemedyName[],
  bookmark?: Bookmark,
): Remedy[] {
  const navigation = useNavigation();
  const { openOverlay } = useOverlays();
  const { biometricKind } = useBiometricKind();
  const { t } = useLocale();

  function openSystemEditor(isPasswordRequired: boolean): void {
    navigation.navigate('SystemEditor', { systemId: system.id, isPasswordRequired });
  }

  function openLoginDialog(): void {
    openOverlay({
      presentation: 'dialog',
      title: t('viewer.manualLogin.title', { system: system.name }),
      subtitle: t('viewer.manualLogin.subtitle'),
      renderContent: (closeOverlay) => (
        <HttpLoginForm initialUsername={system.username} onSubmit={session.logInWith} onClose={closeOverlay} />
      ),
    });
  }

  const remedies: Record<RemedyName, Remedy | undefined> = {
    retry: { label: t('common.retry'), onPress: session.reloadPage },
    confirmBiometrics: { label: t(`viewer.confirmWith.${biometricKind}`), onPress: session.reloadPage },
    logIn: system.secretRef
      ? { label: t('viewer.logInAs', { username: system.username }), onPress: session.confirmLogin }
      : undefined,
    logInAgain: system.secretRef ? { label: t('common.tryAgain'), onPress: session.confirmLogin } : undefined,
    logInByHand: { label: t('viewer.manualLogin.open'), onPress: openLoginDialog },
    editSystem: { label: t('viewer.editSystem'), onPress: () => openSystemEditor(false) },
    correctLogin: { label: t('viewer.editSystem'), onPress: () => openSystemEditor(true) },
    enterPassword: { label: t('viewer.enterPassword'), onPress: () => openSystemEditor(true) },
    editBookmark: bookmark && {
      label: t('viewer.editBookmark'),
      onPress: () => navigation.navigate('BookmarkEditor', { bookmarkId: bookmark.id }),
    },
  };
  return names.flatMap((name) => remedies[name] ?? []);
}
