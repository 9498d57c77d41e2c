import type { System } from '@/store/schemas/system';

import { isSystemUrl } from '../urls';
import type { PageReport } from '../viewer/pageProtocol';
import type { LoginNotice } from '../viewer/viewerState';

type LoadContext = {
  system: System;
  /** The app started this load a moment ago, the user has not touched it, and it has submitted no password. */
  isFreshLoad: boolean;
  /** The user asked for a login in this load. */
  isConfirmed: boolean;
  hasSubmittedUsername: boolean;
  isHttpAuthenticated: boolean;
};

/** Decides whether the reported form is filled automatically, left to the user with a notice, or ignored. */
export function decideFormAction({ form, url }: PageReport, context: LoadContext): 'fill' | 'idle' | LoginNotice {
  const { system, isFreshLoad, isConfirmed, hasSubmittedUsername, isHttpAuthenticated } = context;
  if (!form) return 'idle';

  const isLoginExpected = form.isRecognized && isFreshLoad && (system.autoLogin || isConfirmed);
  if (!isSystemUrl(system, url)) return isLoginExpected ? 'other_origin' : 'idle';
  if (system.secretRef === null) return isLoginExpected ? 'password_missing' : 'idle';

  // The session is logged in already, so the form probably asks for another account.
  if (isHttpAuthenticated) return form.isRecognized ? 'confirmation_required' : 'idle';
  // A single password field without login wording usually confirms a command.
  if (!form.isRecognized && form.step === 'password' && !hasSubmittedUsername) return 'idle';
  // The server asks for the username again if it does not know it.
  if (form.step === 'username' && hasSubmittedUsername) return 'confirmation_required';

  return isLoginExpected && form.canSubmit ? 'fill' : 'confirmation_required';
}
