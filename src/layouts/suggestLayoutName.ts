// "IMG_0042", "PXL_20270104_081500", a media store number or a UUID.
const GENERATED_NAME_PATTERN = /^((img|pxl|dsc)[\d_-]+|[\d_-]{6,}|[\da-f-]{36})$/i;

/** "Ground_floor.png" gives "Ground floor". A name that a camera or a picker generated gives "". */
export function suggestLayoutName(fileName: string): string {
  const baseName = fileName.replace(/\.[a-z]{3,4}$/i, '');
  return GENERATED_NAME_PATTERN.test(baseName) ? '' : baseName.replace(/_+/g, ' ').trim();
}
