import { useEffect, useImperativeHandle, useState } from 'react';

import type { WebViewComponent } from '@/services/WebView';

import { createScriptedDriver } from './scriptedDriver';
import type { ScriptedSite } from './scriptedSite';

export function createScriptedWebView(site: ScriptedSite): WebViewComponent {
  return function ScriptedWebView({ ref, ...props }) {
    const [driver] = useState(() => createScriptedDriver(site, props));
    useImperativeHandle(ref, () => driver, [driver]);

    useEffect(() => {
      site.pages.push(driver);
      return () => {
        site.pages.splice(site.pages.indexOf(driver), 1);
      };
    }, [driver]);

    return null;
  };
}
