import { type RequestHandler, type Response, Router } from 'express';

import { renderTemplate, sendPage } from './pages';
import { SCREENS, type ScreenView } from './screens';

const TABS = [{ path: '', tabLabel: 'Overview' }, ...SCREENS];

/** Wraps `content` in the title bar and the navigation strip. */
function sendScreen(response: Response, screen: { title: string; area: string; content: string }): void {
  const { baseUrl, path: currentPath } = response.req;
  const tabs = TABS.map(
    ({ path, tabLabel }) => `<a href="${baseUrl}/${path}" aria-current="${currentPath === `/${path}`}">${tabLabel}</a>`,
  ).join('');
  const content = renderTemplate('screen', { ...screen, tabs, username: response.locals.username });
  sendPage(response, { title: screen.title, content });
}

function renderView({ templateName, templateValues }: ScreenView): string {
  return renderTemplate(`screens/${templateName}`, templateValues);
}

function renderOverviewLink(url: string, view: ScreenView): string {
  const mainGraphic = renderView(view).match(/<svg.*?<\/svg>/s)?.[0];
  return `<a href="${url}">${view.title}${mainGraphic}</a>`;
}

function renderOverview(baseUrl: string): string {
  const links = SCREENS.flatMap(({ path, defaultView, firstUnitView }) => [
    renderOverviewLink(`${baseUrl}/${path}`, defaultView),
    firstUnitView ? renderOverviewLink(`${baseUrl}/${path}?unit=1`, firstUnitView) : '',
  ]);
  return renderTemplate('overview', { links: links.join('') });
}

/** `requireLogin` either responds or sets `response.locals.username`. */
export function createScreenRouter(requireLogin: RequestHandler): Router {
  const router = Router().get('/', requireLogin, (request, response) => {
    sendScreen(response, { title: 'Overview', area: 'All areas', content: renderOverview(request.baseUrl) });
  });

  for (const { path, defaultView, firstUnitView = defaultView } of SCREENS) {
    router.get(`/${path}`, requireLogin, (request, response) => {
      const view = request.query.unit === '1' ? firstUnitView : defaultView;
      sendScreen(response, { title: view.title, area: view.area, content: renderView(view) });
    });
  }
  return router;
}
