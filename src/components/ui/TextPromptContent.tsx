import { type ReactNode, useState } from 'react';
import type { z } from 'zod';

import { useLocale } from '@/contexts/LocaleContext';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { TextField, type TextFieldProps } from './TextField';

export type TextPromptOptions = {
  field: Pick<TextFieldProps, 'label' | 'hint' | 'kind' | 'placeholder' | 'keyboardType'>;
  initialValue?: string;
  /** Validates and normalizes the text. The message of its first issue is shown at the field. */
  schema: z.ZodType<string, string>;
  submitLabel: string;
  /** The dialog stays open, with its text, if the result is false. */
  onSubmit: (value: string) => boolean | Promise<boolean>;
};

export function TextPromptContent(props: TextPromptOptions & { onClose: () => void }): ReactNode {
  const { field, initialValue = '', schema, submitLabel, onSubmit, onClose } = props;
  const { t } = useLocale();
  const [text, setText] = useState(initialValue);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = schema.safeParse(text);

  async function handleSubmit(): Promise<void> {
    setWasSubmitted(true);
    if (result.success && (await onSubmit(result.data))) onClose();
  }

  return (
    <>
      <TextField
        {...field}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={wasSubmitted ? result.error?.issues[0]?.message : undefined}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={submitLabel} onPress={handleSubmit} />
      </ButtonRow>
    </>
  );
}
