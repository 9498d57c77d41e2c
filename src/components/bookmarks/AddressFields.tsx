import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { formatPathInput, parsePathInput } from '@/bookmarks/pathInput';
import { CodeBlock } from '@/components/ui/CodeBlock';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import type { BookmarkForm } from '@/hooks/bookmarks/useBookmarkForm';
import { useSystemPicker } from '@/hooks/systems/useSystemPicker';
import { formatBookmarkPath, resolveBookmarkUrl } from '@/scada/urls';
import { findRecord } from '@/utils/records';

/** The system, the path, and a preview of the URL that they resolve to. */
export function AddressFields({ form }: { form: BookmarkForm }): ReactNode {
  const { control, setValue, trigger } = form;
  const { t } = useLocale();
  const showSystemPicker = useSystemPicker();
  const systems = useStoreValue((data) => data.systems);
  const address = useWatch({ control, name: 'address' });
  const { errors } = useFormState({ control });
  const result = parsePathInput(address.path, systems, address.systemId);
  const system = result.status === 'valid' ? result.system : findRecord(systems, address.systemId);

  function handlePathChange(text: string): void {
    setValue('address.path', text, { shouldDirty: true });
    if (errors.address) void trigger('address');
  }

  // This runs when editing ends, because each prefix of a URL that is being typed is a URL too.
  function normalizeAddress(): void {
    if (result.status === 'valid') {
      const path = formatPathInput(result.path, systems, result.system);
      setValue('address', { systemId: result.system.id, path }, { shouldDirty: true });
    }
    if (result.status !== 'system_required') void trigger('address');
  }

  function handleSystemPress(): void {
    normalizeAddress();
    showSystemPicker({
      title: t('bookmarks.editor.system'),
      selectedSystemId: system?.id,
      onSelect: (systemId) => {
        setValue('address.systemId', systemId, { shouldDirty: true });
        void trigger('address');
      },
    });
  }

  return (
    <>
      <SelectField
        label={t('bookmarks.editor.system')}
        valueLabel={system?.name ?? t('bookmarks.editor.chooseSystem')}
        error={errors.address?.systemId?.message}
        onPress={handleSystemPress}
      />
      <FormTextField
        control={control}
        name="address.path"
        label={t('bookmarks.editor.path')}
        hint={address.path === '' ? t('bookmarks.editor.pathHint') : undefined}
        kind="code"
        keyboardType="url"
        returnKeyType="done"
        onChangeText={handlePathChange}
        onBlur={normalizeAddress}
      />
      {result.status === 'valid' && (
        <CodeBlock text={resolveBookmarkUrl(result.system, formatBookmarkPath(result.path))} />
      )}
    </>
  );
}
