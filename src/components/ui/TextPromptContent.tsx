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

  async function submitText(submittedText: string): Promise<void> {
    const result = schema.safeParse(submittedText);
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
        error={wasSubmitted ? schema.safeParse(text).error?.issues[0]?.message : undefined}
        onChangeText={setText}
        // A keyboard-wedge scanner sends its characters and Enter in one burst, so `text` can be a render behind.
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      />
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={submitLabel} onPress={() => submitText(text)} />
      </ButtonRow>
    </>
  );
}
