import type { FakeServices } from '../fakes/createFakeServices';

/** Makes the fake printer show each document in the browser's print dialog, which can also save it as a PDF. */
export function connectPrintDialog({ printer }: FakeServices): void {
  const recordPdfSource = printer.createPdf;

  printer.createPdf = async (source) => {
    const uri = await recordPdfSource(source);
    const pageStyle = `<style>@page { size: ${source.pageWidthPt}pt ${source.pageHeightPt}pt; }</style>`;
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: source.html + pageStyle });
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
    return uri;
  };
}
