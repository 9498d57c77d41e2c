import { formatTime, formatValue, sampleSignal } from './signal.js';

const PLOT_LEFT = 88;
const PLOT_TOP = 16;
const AXIS_HEIGHT = 44;
const TREND_DURATION_SECONDS = 1800;
const SAMPLE_INTERVAL_SECONDS = 30;
const TICK_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** Reads `data-min` and `data-max`. */
function createPlot({ dataset, clientWidth, clientHeight }) {
  const min = Number(dataset.min);
  const range = Number(dataset.max) - min;
  const bottom = clientHeight - AXIS_HEIGHT;
  return {
    bottom,
    labelY: clientHeight - 6,
    tickValues: TICK_FRACTIONS.map((fraction) => min + fraction * range),
    getX: (fraction) => PLOT_LEFT + fraction * (clientWidth - PLOT_LEFT),
    getY: (value) => bottom - ((value - min) / range) * (bottom - PLOT_TOP),
  };
}

/** Draws `seriesMarkup` between the grid and the dashed line of `data-target`. */
function drawChart(element, { getX, getY, tickValues }, seriesMarkup) {
  const renderLine = (className, value) => `<path class="${className}" d="M${getX(0)} ${getY(value)}H${getX(1)}"/>`;
  const grid = tickValues.map(
    (value) => `${renderLine('grid-line', value)}
      <text class="end" x="${PLOT_LEFT - 14}" y="${getY(value) + 8}">${formatValue(value, element.dataset.max)}</text>`,
  );
  element.innerHTML = `<svg>${grid.join('')}${seriesMarkup}${renderLine('target-line', element.dataset.target)}</svg>`;
}

/** Past samples are at multiples of the interval, so the history is the same on every redraw. */
function getSampleTimes(timeSeconds) {
  const firstIndex = Math.ceil((timeSeconds - TREND_DURATION_SECONDS) / SAMPLE_INTERVAL_SECONDS);
  const pastTimes = Array.from(
    { length: TREND_DURATION_SECONDS / SAMPLE_INTERVAL_SECONDS },
    (_, index) => (firstIndex + index) * SAMPLE_INTERVAL_SECONDS,
  );
  return [...pastTimes, timeSeconds];
}

export function drawTrend(element, timeSeconds) {
  const plot = createPlot(element);
  const getTime = (fraction) => timeSeconds - (1 - fraction) * TREND_DURATION_SECONDS;
  const points = getSampleTimes(timeSeconds).map((sampleTime) => [
    plot.getX(1 - (timeSeconds - sampleTime) / TREND_DURATION_SECONDS),
    plot.getY(sampleSignal(element.dataset, sampleTime)),
  ]);
  const [lastX, lastY] = points.at(-1);
  const labels = [1 / 6, 1 / 2, 5 / 6].map(
    (fraction) =>
      `<text class="middle" x="${plot.getX(fraction)}" y="${plot.labelY}">${formatTime(getTime(fraction))}</text>`,
  );
  const line = `<polyline class="trend-line" points="${points.join(' ')}"/>`;
  drawChart(element, plot, `${labels.join('')}${line}<circle class="current" cx="${lastX}" cy="${lastY}" r="8"/>`);
}

/** Reads the space-separated `data-values` and `data-labels`. The last column is the current one. */
export function drawColumnChart(element) {
  const plot = createPlot(element);
  const labels = element.dataset.labels.split(' ');
  const columns = element.dataset.values.split(' ').map((value, index) => {
    const x = plot.getX((index + 0.5) / labels.length);
    const y = plot.getY(value);
    const className = index === labels.length - 1 ? 'current' : 'liquid';
    return `<rect class="${className}" x="${x - 32}" y="${y}" width="64" height="${plot.bottom - y}"/>
      <text class="middle" x="${x}" y="${plot.labelY}">${labels[index]}</text>`;
  });
  drawChart(element, plot, columns.join(''));
}
