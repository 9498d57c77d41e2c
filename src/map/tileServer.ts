import { z } from 'zod';

import { MAX_PATH_LENGTH } from '@/constants/limits';
import { parseUrl } from '@/scada/urls';
import type { Files } from '@/services/Files';
import type { Store } from '@/store/createStore';
import { updateSettings } from '@/store/settings';
import type { Translate } from '@/translations/createTranslator';

const PLACEHOLDERS = ['{z}', '{x}', '{y}'];
const ASCII_HOST_PATTERN = /^([\w.-]+|\[[\da-f:]+\])$/;

type TemplateError = 'invalidAddress' | 'hasCredentials' | 'missingPlaceholder' | 'unknownPlaceholder';

/** "{Z}", "${z}" and "%7Bz%7D" give "{z}". */
function normalizePlaceholders(text: string): string {
  return text.replace(/\$?(?:\{|%7B)([\w-]+)(?:\}|%7D)/gi, (_match, name: string) => `{${name.toLowerCase()}}`);
}

// A template that java.net.URL cannot parse crashes the map on Android.
function parseTemplate(text: string): { template: string } | { error: TemplateError } {
  const address = normalizePlaceholders(/^[a-z]+:\//i.test(text) ? text : `https://${text}`);
  const placeholders = address.match(/\{[^}]*\}/g) ?? [];
  if (placeholders.some((placeholder) => !PLACEHOLDERS.includes(placeholder))) return { error: 'unknownPlaceholder' };

  const url = parseUrl(address);
  if (!url || !/^https?:$/.test(url.protocol) || !ASCII_HOST_PATTERN.test(url.hostname)) {
    return { error: 'invalidAddress' };
  }
  // Settings are stored unencrypted.
  if (url.username !== '' || url.password !== '') return { error: 'hasCredentials' };

  const template = normalizePlaceholders(`${url.origin}${url.pathname}${url.search}`);
  const isComplete = PLACEHOLDERS.every((placeholder) => template.includes(placeholder));
  return isComplete ? { template } : { error: 'missingPlaceholder' };
}

/** Outputs the normalized URL template, or "" for the device's default map. */
export function createTileServerSchema(t: Translate): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .max(MAX_PATH_LENGTH, t('common.tooLong', { maxLength: MAX_PATH_LENGTH }))
    .transform((text, context) => {
      if (text === '') return text;
      const result = parseTemplate(text);
      if ('template' in result) return result.template;
      context.addIssue(t(`map.tileServer.errors.${result.error}`));
      return z.NEVER;
    });
}

export function setTileServer(store: Store, files: Files, tileUrlTemplate: string | null): void {
  if (tileUrlTemplate === store.getData().settings.tileUrlTemplate) return;
  updateSettings(store, { tileUrlTemplate });
  // The cache is keyed by z/x/y alone, so it would serve the tiles of the previous server.
  files.deleteTileCache();
}
