import type { PdfSource } from '@/services/Printer';
import type { ReportProgress } from '@/utils/progress';

import {
  getTitleFontSizeMm,
  LABEL_LINE_HEIGHT,
  LABEL_SIZES_MM,
  LABELS_PER_PAGE,
  LABELS_PER_ROW,
  MAX_SYSTEM_NAME_LINE_COUNT,
  PAPER_SIZES_MM,
  type PaperFormat,
  POINTS_PER_MM,
} from './labelGeometry';
import { createQrCode } from './qrCode';
import type { Label } from './selectLabels';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

// The page margins are padding, because iOS and Android apply @page margins differently.
function renderStyleSheet(paperWidthMm: number): string {
  const { width, height, qrCode, textPadding, systemNameFont } = LABEL_SIZES_MM;
  return `
    @page { margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body { width: ${paperWidthMm}mm; font-family: sans-serif; -webkit-text-size-adjust: none; }
    section { display: grid; grid-template-columns: repeat(${LABELS_PER_ROW}, ${width}mm); justify-content: center; padding-top: 18mm; }
    section + section { break-before: page; }
    article { display: flex; align-items: center; height: ${height}mm; border: 0.1mm solid lightgray; break-inside: avoid; }
    svg { flex: none; width: ${qrCode}mm; height: ${qrCode}mm; }
    header { padding-right: ${textPadding}mm; line-height: ${LABEL_LINE_HEIGHT}; white-space: pre-wrap; overflow-wrap: anywhere; }
    p { margin-top: 0.5em; font-size: ${systemNameFont}mm; overflow: hidden; }
    p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: ${MAX_SYSTEM_NAME_LINE_COUNT}; }
  `;
}

function renderLabel({ title, systemName, link }: Label): string {
  const { moduleCount, pathData } = createQrCode(link);
  return [
    '<article>',
    `<svg viewBox="0 0 ${moduleCount} ${moduleCount}"><path d="${pathData}"/></svg>`,
    '<header>',
    `<h2 dir="auto" style="font-size: ${getTitleFontSizeMm(title)}mm">${escapeHtml(title)}</h2>`,
    `<p dir="auto">${escapeHtml(systemName)}</p>`,
    '</header>',
    '</article>',
  ].join('');
}

type LabelSheetOptions = { paperFormat: PaperFormat; reportProgress: ReportProgress; signal: AbortSignal };

/** Resolves to null if `signal` is aborted. */
export async function createLabelSheet(
  labels: Label[],
  { paperFormat, reportProgress, signal }: LabelSheetOptions,
): Promise<PdfSource | null> {
  const pages: string[] = [];
  for (let startIndex = 0; startIndex < labels.length; startIndex += LABELS_PER_PAGE) {
    await reportProgress(startIndex / labels.length);
    if (signal.aborted) return null;
    const pageLabels = labels.slice(startIndex, startIndex + LABELS_PER_PAGE);
    pages.push(`<section>${pageLabels.map(renderLabel).join('')}</section>`);
  }

  const { width, height } = PAPER_SIZES_MM[paperFormat];
  return {
    fileName: 'walkdown-labels.pdf',
    html: `<!doctype html><meta charset="utf-8"><style>${renderStyleSheet(width)}</style>${pages.join('')}`,
    pageWidthPt: Math.round(width * POINTS_PER_MM),
    pageHeightPt: Math.round(height * POINTS_PER_MM),
  };
}
