import { MAX_PATH_LENGTH } from '@/constants/limits';
import { cleanAddressText } from '@/scada/address';
import {
  extractBookmarkPath,
  formatBookmarkPath,
  getSystemOrigin,
  isSystemUrl,
  normalizeBookmarkPath,
  parseUrl,
  resolveBookmarkUrl,
} from '@/scada/urls';
import type { System } from '@/store/schemas/system';
import { findRecord } from '@/utils/records';

import { isDeepLink, parseDeepLink } from './deepLinks';

/** A deep link can need three characters for each character of the path. */
const MAX_INPUT_LENGTH = 4 * MAX_PATH_LENGTH;
const SCHEME_PATTERN = /^(https?:|[a-z][a-z\d+.-]*:\/\/)/i;
const TEXT_BEFORE_URL_PATTERN = /^(?:[^/?#]*\s)?["'<(“„]*\b(?:https?|walkdown):\/\//i;
/** Two leading slashes, an IP address, or a dotted name with a port. A name alone can be a file name. */
const AUTHORITY_PATTERN = /^[/\\]{2}|^(\d+(\.\d+){3}|\[[\da-f]*:[\da-f:]+\](:\d+)?|[\w-]+(\.[\w-]+)+:\d+)(\/|$)/i;
const LEADING_SLASH_PATTERN = /^[/\\]/;
const LITERAL_PERCENT_PATTERN = /%(?![\da-f]{2})/gi;

type PathInputResult =
  | { status: 'valid'; system: System; path: string }
  | { status: 'outside_virtual_folder' | 'repeated_virtual_folder'; system: System }
  | { status: 'too_long' | 'multiple_lines' | 'surrounding_text' | 'malformed_link' }
  | { status: 'unknown_link_system' | 'unknown_origin' | 'ambiguous_system' }
  | { status: 'system_required' };

function createPathResult(system: System, path: string | null): PathInputResult {
  if (path === null) return { status: 'outside_virtual_folder', system };
  return path.length > MAX_PATH_LENGTH ? { status: 'too_long' } : { status: 'valid', system, path };
}

function parseLinkInput(text: string, systems: System[]): PathInputResult {
  const target = parseDeepLink(text);
  if (!target) return { status: 'malformed_link' };

  const system = findRecord(systems, target.systemId);
  if (!system) return { status: 'unknown_link_system' };
  return createPathResult(system, normalizeBookmarkPath(system, target.path));
}

/** Browsers omit the scheme in the address bar, so "plant-a.local/scada/boiler" is a URL too. */
function isUrlInput(text: string, systems: System[]): boolean {
  if (SCHEME_PATTERN.test(text) || AUTHORITY_PATTERN.test(text)) return true;
  const hostname = /^\w/.test(text) ? parseUrl(`https://${text}`)?.hostname : undefined;
  return systems.some(({ host }) => host === hostname);
}

function parseUrlInput(text: string, systems: System[], selectedSystemId: string): PathInputResult {
  const sameOriginCandidates = systems.flatMap((system) => {
    const url = SCHEME_PATTERN.test(text) ? text : `${system.scheme}://${text}`;
    return isSystemUrl(system, url) ? [{ system, path: extractBookmarkPath(system, url) }] : [];
  });
  const matches = sameOriginCandidates.filter(({ path }) => path !== null);
  const candidates = matches.length > 0 ? matches : sameOriginCandidates;
  const selectedCandidate = candidates.find(({ system }) => system.id === selectedSystemId);
  if (!selectedCandidate && matches.length > 1) return { status: 'ambiguous_system' };

  const candidate = selectedCandidate ?? candidates[0];
  return candidate ? createPathResult(candidate.system, candidate.path) : { status: 'unknown_origin' };
}

function extractPathFromRoot(system: System, pathFromRoot: string): string | null {
  return extractBookmarkPath(system, `${getSystemOrigin(system)}/${pathFromRoot}`);
}

function startsWithVirtualFolder(system: System, path: string): boolean {
  const leadingSegments = path.split(/[/\\]/, system.virtualFolder.split('/').length);
  return system.virtualFolder !== '' && extractPathFromRoot(system, leadingSegments.join('/')) !== null;
}

function parseRelativeInput(text: string, system: System): PathInputResult {
  const path = text.replace(LEADING_SLASH_PATTERN, '').replace(LITERAL_PERCENT_PATTERN, '%25');
  if (!startsWithVirtualFolder(system, path)) return createPathResult(system, normalizeBookmarkPath(system, path));

  // "/scada/boiler" starts at the server's root. "scada/boiler" can also mean /scada/scada/boiler.
  if (!LEADING_SLASH_PATTERN.test(text)) return { status: 'repeated_virtual_folder', system };
  return createPathResult(system, extractPathFromRoot(system, path));
}

/** Reads a path of the selected system, or a URL or deep link of any of `systems`. A valid `path` is normalized. */
export function parsePathInput(input: string, systems: System[], selectedSystemId: string): PathInputResult {
  const text = cleanAddressText(input);
  if (text.length > MAX_INPUT_LENGTH) return { status: 'too_long' };
  // URL parsers delete these characters, which would join two addresses into one.
  if (/[\t\n\r]/.test(text)) return { status: 'multiple_lines' };
  if (isDeepLink(text)) return parseLinkInput(text, systems);
  if (isUrlInput(text, systems)) return parseUrlInput(text, systems, selectedSystemId);
  if (TEXT_BEFORE_URL_PATTERN.test(text)) return { status: 'surrounding_text' };

  const system = findRecord(systems, selectedSystemId);
  return system ? parseRelativeInput(text, system) : { status: 'system_required' };
}

/** The text that `parsePathInput` reads as the stored `path`: the path itself, or its URL if that is ambiguous. */
export function formatPathInput(path: string, systems: System[], system: System): string {
  const text = formatBookmarkPath(path);
  const result = parsePathInput(text, systems, system.id);
  const isUnambiguous = result.status === 'valid' && result.path === normalizeBookmarkPath(system, path);
  return isUnambiguous ? text : resolveBookmarkUrl(system, path);
}
