import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { MAX_SOURCE_MEGABYTES, MAX_SOURCE_MEGAPIXELS } from '@/layouts/imageLimits';
import { type ImageRejectionReason, type NormalizationResult, normalizeImage } from '@/layouts/normalizeImage';
import type { EncodedImage } from '@/services/ImageProcessor';
import type { PickedFile, Pickers } from '@/services/Pickers';

const LIMITS = { maxMegabytes: MAX_SOURCE_MEGABYTES, maxMegapixels: MAX_SOURCE_MEGAPIXELS };

type ImageImportOptions = { title: string; onImport: (image: EncodedImage, fileName: string) => void };

/** Returns `importImage`, which lets the user pick a photo or a file and normalizes it. The caller stores it. */
export function useImageImport(): (options: ImageImportOptions) => void {
  const { pickers, imageProcessor } = useServices();
  const { showActionSheet, showConfirmation } = useDialogs();
  const { openOverlay } = useOverlays();
  const { t } = useLocale();

  /** Resolves to null if the user cancels. */
  function normalizeWithProgress(file: PickedFile): Promise<NormalizationResult | null> {
    return new Promise((resolve) => {
      openOverlay({
        presentation: 'dialog',
        title: t('layouts.import.preparing'),
        subtitle: file.fileName,
        renderContent: (closeOverlay) => {
          void normalizeImage(imageProcessor, file).then(resolve).then(closeOverlay);
          return (
            <>
              <Spinner size="large" />
              <Button label={t('common.cancel')} variant="plain" onPress={closeOverlay} />
            </>
          );
        },
        onClose: () => resolve(null),
      });
    });
  }

  async function reportError(reason: ImageRejectionReason | 'unavailable', options: ImageImportOptions): Promise<void> {
    const shouldRetry = await showConfirmation({
      title: t(`layouts.import.errors.${reason}.title`),
      message: t(`layouts.import.errors.${reason}.message`, LIMITS),
      confirmLabel: t('layouts.import.chooseAnother'),
    });
    if (shouldRetry) importImage(options);
  }

  // A picker rejects while another one is open.
  const importFile = useSingleFlight(async (pickFile: Pickers['pickPhoto'], options: ImageImportOptions) => {
    const file = await pickFile().catch(() => reportError('unavailable', options));
    if (!file) return;
    const result = await normalizeWithProgress(file);
    if (result?.status === 'normalized') options.onImport(result.image, file.fileName);
    if (result?.status === 'rejected') await reportError(result.reason, options);
  });

  function importImage(options: ImageImportOptions): void {
    showActionSheet({
      title: options.title,
      subtitle: t('layouts.import.formats', LIMITS),
      actions: [
        { label: t('layouts.import.fromPhotos'), icon: Images, onPress: () => importFile(pickers.pickPhoto, options) },
        {
          label: t('layouts.import.fromFiles'),
          icon: FolderOpen,
          onPress: () => importFile(() => pickers.pickDocument(['image/*']), options),
        },
      ],
    });
  }

  return importImage;
}
