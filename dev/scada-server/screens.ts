export type ScreenView = {
  title: string;
  area: string;
  /** A file in templates/screens, and the values of its placeholders. */
  templateName: string;
  templateValues?: Record<string, string>;
};

type Screen = {
  path: string;
  tabLabel: string;
  defaultView: ScreenView;
  /** Shown for the query ?unit=1. */
  firstUnitView?: ScreenView;
};

export const SCREENS: Screen[] = [
  {
    path: 'screens/boiler',
    tabLabel: 'Boilers',
    defaultView: {
      title: 'Boiler 2',
      area: 'Boiler house',
      templateName: 'boiler',
      templateValues: {
        unit: '2',
        level: '62',
        pressure: '9.6',
        temperature: '182',
        feedFlow: '11.8',
        gasFlow: '842',
        steamFlow: '11.4',
        load: '76',
      },
    },
    firstUnitView: {
      title: 'Boiler 1',
      area: 'Boiler house',
      templateName: 'boiler',
      templateValues: {
        unit: '1',
        level: '54',
        pressure: '9.2',
        temperature: '181',
        feedFlow: '6.5',
        gasFlow: '468',
        steamFlow: '6.3',
        load: '42',
      },
    },
  },
  {
    path: 'screens/filler',
    tabLabel: 'Filling',
    defaultView: { title: 'Filling line 1', area: 'Bottling hall', templateName: 'filler' },
  },
  {
    path: 'pumps/intake',
    tabLabel: 'Intake',
    defaultView: { title: 'Intake pumps', area: 'Pump hall', templateName: 'intake' },
    firstUnitView: { title: 'P-101 maintenance', area: 'Pump hall', templateName: 'pump' },
  },
  {
    path: 'kpi/shift',
    tabLabel: 'Shift',
    defaultView: { title: 'Shift output', area: 'Production', templateName: 'shift' },
  },
  {
    path: 'kpi/energy',
    tabLabel: 'Energy',
    defaultView: { title: 'Energy per batch', area: 'Utilities', templateName: 'energy' },
  },
];
