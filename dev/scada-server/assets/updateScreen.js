import { drawColumnChart, drawTrend } from './charts.js';
import { formatTime, formatValue, sampleSignal } from './signal.js';

const UPDATE_INTERVAL_MS = 1000;

const UPDATERS_BY_SELECTOR = {
  '#clock': (element, timeSeconds) => {
    element.textContent = formatTime(timeSeconds, 'medium');
  },
  '[data-age-minutes]': (element) => {
    element.textContent = formatTime(performance.timeOrigin / 1000 - element.dataset.ageMinutes * 60);
  },
  '.value[data-value]': (element, timeSeconds) => {
    const value = sampleSignal(element.dataset, timeSeconds);
    element.textContent = formatValue(value, element.dataset.value);
    element.closest('.gauge')?.style.setProperty('--reading', value);
  },
  '.value[data-count]': (element) => {
    const { count, ratePerSecond } = element.dataset;
    element.textContent = formatValue(Number(count) + (ratePerSecond * performance.now()) / 1000, count);
  },
  '.trend': drawTrend,
  '.column-chart': drawColumnChart,
};

function updateScreen() {
  const timeSeconds = Date.now() / 1000;
  for (const [selector, updateElement] of Object.entries(UPDATERS_BY_SELECTOR)) {
    for (const element of document.querySelectorAll(selector)) updateElement(element, timeSeconds);
  }
}

updateScreen();
setInterval(updateScreen, UPDATE_INTERVAL_MS);

const resizeObserver = new ResizeObserver(updateScreen);
for (const chart of document.querySelectorAll('.trend, .column-chart')) resizeObserver.observe(chart);
