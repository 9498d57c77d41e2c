import { z } from 'zod';

// The messages between the app and the page script. The page script imports only the types.

const loginFormSchema = z.object({
  /** Unique within a document. */
  formId: z.int(),
  step: z.enum(['username', 'password', 'both']),
  /** Whether the form itself shows that it is a login. */
  isRecognized: z.boolean(),
  /** False if the form has a further empty field or no identifiable submit control. */
  canSubmit: z.boolean(),
});

const pageReportSchema = z.object({
  documentId: z.string(),
  url: z.string(),
  title: z.string(),
  readyState: z.enum(['loading', 'interactive', 'complete']),
  /** Number of touches and key presses in this document. */
  interactionCount: z.int(),
  form: loginFormSchema.nullable(),
  /** Whether a password or one-time code field is visible, in a login form or elsewhere. */
  hasSecretField: z.boolean(),
  /** Whether the server delivered the document, or one of its frames, with a text such as "wrong password". */
  hasFailureText: z.boolean(),
  /** What this document has seen of the password that was submitted in it. */
  submission: z.enum(['none', 'pending', 'answered', 'inconclusive', 'rejected']),
});

export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('report'), token: z.string(), report: pageReportSchema }),
  z.object({ type: z.literal('result'), token: z.string(), commandId: z.int(), result: z.unknown() }),
]);

export const fillResultSchema = z.enum(['submitted', 'filled', 'form_changed', 'username_unavailable']);

/** `httpStatus` is 0 if the request failed. */
export const authenticationResponseSchema = z.object({ httpStatus: z.int(), hasChallenge: z.boolean() });

export type LoginFormReport = z.infer<typeof loginFormSchema>;
export type PageReport = z.infer<typeof pageReportSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type FillResult = z.infer<typeof fillResultSchema>;
export type AuthenticationResponse = z.infer<typeof authenticationResponseSchema>;

export type Credentials = { username: string; password: string };

export type FillCommand = {
  name: 'fill_form';
  /** The command is refused unless the page still has these three reported values. */
  documentId: string;
  form: LoginFormReport;
  interactionCount: number;
  credentials: Credentials;
};

export type PageCommand =
  | FillCommand
  | { name: 'request_authentication'; url: string; credentials: Credentials | null }
  | { name: 'check_contact'; url: string };

/** The report of a loaded document without content. */
export function createEmptyReport(url: string): PageReport {
  return {
    documentId: 'empty',
    url,
    title: '',
    readyState: 'complete',
    interactionCount: 0,
    form: null,
    hasSecretField: false,
    hasFailureText: false,
    submission: 'none',
  };
}
