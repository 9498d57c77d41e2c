import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { BookmarkFormValues } from '@/bookmarks/bookmarkForm';
import { AddressFields } from '@/components/bookmarks/AddressFields';
import { GroupField } from '@/components/bookmarks/GroupField';
import { PositionFields } from '@/components/bookmarks/PositionFields';
import { CodesField } from '@/components/codes/CodesField';
import { LayoutPinField } from '@/components/layouts/LayoutPinField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useBookmarkForm } from '@/hooks/bookmarks/useBookmarkForm';
import { useDeleteBookmark } from '@/hooks/bookmarks/useDeleteBookmark';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTrySave } from '@/hooks/useTrySave';
import type { StackRouteProps } from '@/navigation/routes';
import { type BookmarkInput, saveBookmark } from '@/store/bookmarks';
import { createId } from '@/utils/createId';
import { findRecord } from '@/utils/records';

export function BookmarkEditorScreen({ navigation, route }: StackRouteProps<'BookmarkEditor'>): ReactNode {
  const { t } = useLocale();
  const { getData } = useStore();
  const [bookmark] = useState(() => findRecord(getData().bookmarks, route.params.bookmarkId));
  // The id is fixed in advance, so a second press of Save replaces the record and does not add another.
  const [bookmarkId] = useState(() => bookmark?.id ?? createId());
  const form = useBookmarkForm(bookmark, route.params.draft);
  const { control, formState, handleSubmit, setFocus } = form;
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  const requestDeletion = useDeleteBookmark();
  const showToast = useShowToast();
  const trySave = useTrySave();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  function closeEditor(): void {
    disableGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function handleSave(input: BookmarkInput): Promise<void> {
    if (!(await trySave((store) => saveBookmark(store, bookmarkId, input)))) return;
    showToast({ tone: 'success', message: t('bookmarks.saved') });
    closeEditor();
  }

  // The form focuses an invalid text field, which scrolls it into view. The system field cannot take the focus.
  function handleInvalid(errors: FieldErrors<BookmarkFormValues>): void {
    if (errors.address?.systemId) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  async function handleDelete(): Promise<void> {
    if (bookmark && (await requestDeletion(bookmark))) closeEditor();
  }

  return (
    <StackScreen
      title={t(bookmark ? 'bookmarks.editor.editTitle' : 'bookmarks.editor.newTitle')}
      dismissal="close"
      actions={bookmark && <IconButton icon={Trash} label={t('bookmarks.delete.action')} onPress={handleDelete} />}
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(handleSave, handleInvalid)()} />}
    >
      <ScrollContent ref={scrollViewRef}>
        <FormTextField
          control={control}
          name="title"
          label={t('bookmarks.editor.title')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('address.path')}
        />
        <AddressFields form={form} />
        <Controller
          control={control}
          name="groupId"
          render={({ field }) => <GroupField groupId={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="codes"
          render={({ field }) => (
            <CodesField bookmarkId={bookmark?.id ?? null} codes={field.value} onChange={field.onChange} />
          )}
        />
        <SectionTitle title={t('bookmarks.editor.location')} />
        <PositionFields form={form} />
        <Controller
          control={control}
          name="pin"
          render={({ field }) => <LayoutPinField value={field.value} onChange={field.onChange} />}
        />
      </ScrollContent>
    </StackScreen>
  );
}
