import type { ReactNode } from 'react';

export function NativeWebView(): ReactNode {
  return null;
}
