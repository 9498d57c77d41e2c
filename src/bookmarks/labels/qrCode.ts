import { encode } from 'uqr';

/** The blank margin that ISO/IEC 18004 requires around a QR code. */
const QUIET_ZONE_MODULE_COUNT = 4;

export type QrCode = {
  /** Modules along one side, including the quiet zone. */
  moduleCount: number;
  /** SVG path data of the dark modules, in units of one module. */
  pathData: string;
};

// One rectangle for each run of dark modules halves the size of a sheet.
function createRowPathData(row: boolean[], rowIndex: number): string {
  const darkRuns = row.map(Number).join('').matchAll(/1+/g);
  return Array.from(darkRuns, (run) => `M${run.index} ${rowIndex}h${run[0].length}v1H${run.index}z`).join('');
}

/** Error correction is at least level M, which restores a code with 15% damage. */
export function createQrCode(text: string): QrCode {
  const { size, data } = encode(text, { ecc: 'M', boostEcc: true, border: QUIET_ZONE_MODULE_COUNT });
  return { moduleCount: size, pathData: data.map(createRowPathData).join('') };
}
