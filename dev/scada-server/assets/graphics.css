/* As in ISA-101: running equipment is white, stopped equipment is dark, and only an alarm has a signal color. */
svg {
  display: block;
  overflow: visible;
  fill: var(--label);
  font-size: 25px;
}

.trend,
.column-chart {
  position: relative;
  flex: 1;
  min-height: 340px;
}

.trend svg,
.column-chart svg {
  position: absolute;
  width: 100%;
  height: 100%;
  font-size: 23px;
}

.middle {
  text-anchor: middle;
}

.end {
  text-anchor: end;
}

.name {
  fill: var(--text);
  font-weight: 600;
}

.equipment,
.running,
.stopped {
  stroke: var(--outline);
  stroke-width: 3;
  stroke-linejoin: round;
}

.equipment {
  fill: var(--equipment);
}

.running {
  fill: var(--highlight);
}

.stopped {
  fill: var(--stopped);
}

.liquid {
  fill: var(--liquid);
}

.pale-liquid {
  fill: var(--pale-liquid);
}

.current {
  fill: var(--value);
}

.warning {
  fill: var(--warning);
  stroke: var(--text);
  stroke-width: 2;
  stroke-linejoin: round;
}

.pipe,
.outline,
.leader,
.target-line {
  fill: none;
  stroke: var(--outline);
  stroke-width: 3;
  stroke-linejoin: round;
}

.pipe {
  stroke-width: 6;
}

.outlet {
  marker-end: url('#arrow');
}

.leader {
  stroke-width: 2;
  stroke-dasharray: 6 6;
}

.target-line {
  stroke-dasharray: 12 10;
}

.grid-line {
  stroke: var(--grid);
  stroke-width: 2;
}

.trend-line {
  fill: none;
  stroke: var(--value);
  stroke-width: 5;
  stroke-linejoin: round;
}
