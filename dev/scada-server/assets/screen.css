/* The width is fixed, as on a screen that was drawn for a control room monitor. */
.screen {
  display: flex;
  flex-direction: column;
  width: 960px;
  min-height: 100vh;
  color: var(--label);
  font-size: 26px;
}

header {
  display: flex;
  gap: 20px;
  padding: 0 28px;
  border-bottom: 2px solid var(--border);
  background: var(--grid);
  line-height: 56px;
}

header h1 {
  color: var(--text);
  font-size: inherit;
}

header .area {
  flex: 1;
}

.screen main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  padding: 16px 28px 24px;
}

nav {
  display: flex;
  gap: 2px;
  padding-top: 2px;
  background: var(--border);
}

nav a {
  flex: 1;
  background: var(--grid);
  color: inherit;
  line-height: 96px;
  text-align: center;
  text-decoration: none;
}

nav a[aria-current='true'] {
  background: var(--highlight);
  box-shadow: inset 0 6px var(--value);
  color: var(--text);
  font-weight: 600;
}

.panel,
.screen-links a {
  padding: 16px 22px;
  border: 2px solid var(--border);
  background: var(--panel);
}

.panel h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  color: var(--text);
  font-size: inherit;
}

.panel h2 small,
.gauge h2 {
  color: var(--label);
  font-size: inherit;
  font-weight: 400;
}

.panel:has(.trend, .column-chart) {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

.value {
  color: var(--value);
  fill: var(--value);
  font-size: 42px;
  font-weight: 600;
}

.gauges {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 20px;
}

/* An analog indicator. Its middle half is the normal range, from --low to --high. */
.gauge::after {
  --position: calc(25% + 50% * (var(--reading) - var(--low)) / (var(--high) - var(--low)));
  content: '';
  display: block;
  height: 30px;
  margin: 6px 0 4px;
  background:
    linear-gradient(var(--value) 0 0) var(--position) 0 / 6px 100% no-repeat,
    linear-gradient(90deg, var(--equipment) 25%, var(--liquid) 0 75%, var(--equipment) 0) center / 100% 14px no-repeat;
}

table {
  width: 100%;
  margin: 10px 0 -8px;
  border-collapse: collapse;
  white-space: nowrap;
}

td {
  height: 58px;
  padding: 0 20px 0 0;
  border-top: 2px solid var(--grid);
}

td:nth-child(2) {
  width: 100%;
  color: var(--text);
}

td:last-child {
  padding: 0;
  text-align: right;
}

mark {
  padding: 3px 12px;
  background: var(--warning);
  color: var(--text);
  font-weight: 600;
}

.bar {
  height: 24px;
  background: var(--liquid);
}

.screen-links {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px;
  padding-top: 12px;
}

.screen-links a {
  display: grid;
  gap: 28px;
  padding-bottom: 28px;
  color: var(--text);
  font-size: 32px;
  font-weight: 600;
  text-decoration: none;
}
