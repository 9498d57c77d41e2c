import app from './app.json';
import bookmarks from './bookmarks.json';
import common from './common.json';
import diagnostics from './diagnostics.json';
import groups from './groups.json';
import home from './home.json';
import labels from './labels.json';
import layouts from './layouts.json';
import linking from './linking.json';
import links from './links.json';
import lock from './lock.json';
import map from './map.json';
import multiWindow from './multiWindow.json';
import scanner from './scanner.json';
import settings from './settings.json';
import setup from './setup.json';
import stationLogin from './stationLogin.json';
import stations from './stations.json';
import systems from './systems.json';
import tabs from './tabs.json';
import viewer from './viewer.json';

export const en = {
  app,
  bookmarks,
  common,
  diagnostics,
  groups,
  home,
  labels,
  layouts,
  linking,
  links,
  lock,
  map,
  multiWindow,
  scanner,
  settings,
  setup,
  stationLogin,
  stations,
  systems,
  tabs,
  viewer,
};
