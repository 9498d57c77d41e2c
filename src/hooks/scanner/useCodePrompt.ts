import type { TextPromptOptions } from '@/components/ui/TextPromptContent';
import { useLocale } from '@/contexts/LocaleContext';
import { useDialogs } from '@/hooks/useDialogs';
import type { CodeInput } from '@/store/schemas/bookmarkCode';

type CodePromptOptions = Pick<TextPromptOptions, 'schema' | 'submitLabel'> & { onSubmit: (code: CodeInput) => void };

/** The dialog for a typed code. Its field has the focus and submits on Enter, as a keyboard-wedge scanner requires. */
export function useCodePrompt(): (options: CodePromptOptions) => void {
  const { showTextPrompt } = useDialogs();
  const { t } = useLocale();

  return ({ onSubmit, ...options }) =>
    showTextPrompt({
      ...options,
      title: t('scanner.typedCode.title'),
      field: { label: t('scanner.typedCode.label'), hint: t('scanner.typedCode.hint'), kind: 'code' },
      onSubmit: (value) => {
        onSubmit({ value, format: 'other' });
        return true;
      },
    });
}
