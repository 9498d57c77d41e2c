import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type BookmarkFormValues, createBookmarkFormSchema, createBookmarkFormValues } from '@/bookmarks/bookmarkForm';
import { useLocale } from '@/contexts/LocaleContext';
import { useStore, useStoreValue } from '@/contexts/StoreContext';
import type { BookmarkDraft } from '@/navigation/routes';
import type { BookmarkInput } from '@/store/bookmarks';
import type { Bookmark } from '@/store/schemas/bookmark';

export type BookmarkForm = UseFormReturn<BookmarkFormValues, unknown, BookmarkInput>;

/** The form starts with the values of `bookmark`, or with those of `draft` for a new bookmark. */
export function useBookmarkForm(bookmark: Bookmark | undefined, draft: BookmarkDraft = {}): BookmarkForm {
  const { t, language } = useLocale();
  const store = useStore();
  const systems = useStoreValue((data) => data.systems);
  const schema = useMemo(() => createBookmarkFormSchema(t, language, systems), [t, language, systems]);
  const [defaultValues] = useState(() => {
    const input = bookmark
      ? { ...bookmark, codes: store.getData().codes.filter(({ bookmarkId }) => bookmarkId === bookmark.id) }
      : { ...draft, codes: draft.code ? [draft.code] : [] };
    return createBookmarkFormValues(input, systems);
  });

  return useForm({ defaultValues, resolver: zodResolver(schema) });
}
