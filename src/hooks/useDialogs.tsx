import { useMemo } from 'react';

import { ActionList, type SheetAction } from '@/components/ui/ActionList';
import { ConfirmationContent, type ConfirmationOptions } from '@/components/ui/ConfirmationContent';
import { type Option, OptionList } from '@/components/ui/OptionList';
import { TextPromptContent, type TextPromptOptions } from '@/components/ui/TextPromptContent';
import { useOverlays } from '@/contexts/OverlayContext';

type Heading = { title: string; subtitle?: string };

type Dialogs = {
  /** Resolves to true only if the user presses the confirm button. */
  showConfirmation: (options: Heading & ConfirmationOptions) => Promise<boolean>;
  showTextPrompt: (options: Heading & TextPromptOptions) => void;
  showActionSheet: (options: Heading & { actions: SheetAction[] }) => void;
  showOptionSheet: <Value>(
    options: Heading & { options: Option<Value>[]; selectedValue?: Value; onSelect: (value: Value) => void },
  ) => void;
};

/** The standard dialogs and sheets. `useOverlays` opens one with custom content. */
export function useDialogs(): Dialogs {
  const { openOverlay } = useOverlays();

  return useMemo(
    () => ({
      showConfirmation: ({ title, subtitle, ...options }) =>
        new Promise((resolve) => {
          openOverlay({
            presentation: 'dialog',
            title,
            subtitle,
            renderContent: (closeOverlay) => (
              <ConfirmationContent {...options} onConfirm={() => resolve(true)} onClose={closeOverlay} />
            ),
            onClose: () => resolve(false),
          });
        }),
      showTextPrompt: ({ title, subtitle, ...options }) =>
        openOverlay({
          presentation: 'dialog',
          title,
          subtitle,
          renderContent: (closeOverlay) => <TextPromptContent {...options} onClose={closeOverlay} />,
        }),
      showActionSheet: ({ title, subtitle, actions }) =>
        openOverlay({
          presentation: 'sheet',
          title,
          subtitle,
          renderContent: (closeOverlay) => <ActionList actions={actions} onClose={closeOverlay} />,
        }),
      showOptionSheet: ({ title, subtitle, ...options }) =>
        openOverlay({
          presentation: 'sheet',
          title,
          subtitle,
          renderContent: (closeOverlay) => <OptionList {...options} onClose={closeOverlay} />,
        }),
    }),
    [openOverlay],
  );
}
