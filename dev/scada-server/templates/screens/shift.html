<svg viewBox="0 0 904 450" role="img" aria-label="Progress of the shift">
  <!-- Counter -->
  <text x="0" y="44">Bottles this shift</text>
  <text x="0" y="136">
    <tspan class="value" style="font-size: 96px" data-count="112480" data-rate-per-second="5" />
    of 128,000
  </text>
  <text class="end" x="904" y="88">Forecast</text>
  <text class="end" x="904" y="132">
    <tspan class="value" data-value="102" data-amplitude="1" />
    % of plan
  </text>

  <!-- Orders -->
  <text class="name" x="0" y="206">Sparkling 0.5 l</text>
  <text class="end" x="904" y="206">48,000 of 48,000</text>
  <rect class="running" x="1" y="220" width="902" height="34" />
  <rect class="liquid" x="5" y="224" width="894" height="26" />
  <text class="name" x="0" y="296">Lemon 0.5 l</text>
  <text class="end" x="904" y="296">36,000 of 36,000</text>
  <rect class="running" x="1" y="310" width="902" height="34" />
  <rect class="liquid" x="5" y="314" width="894" height="26" />
  <text class="name" x="0" y="386">Still water 0.5 l</text>
  <text class="end" x="904" y="386">65 % of 44,000</text>
  <rect class="running" x="1" y="400" width="902" height="34" />
  <rect class="current" x="5" y="404" width="580" height="26" />
</svg>

<div class="gauges">
  <section class="panel gauge" style="--low: 88; --high: 98">
    <h2>Availability</h2>
    <span class="value" data-value="93.4" data-amplitude="0.3"></span> %
  </section>
  <section class="panel gauge" style="--low: 90; --high: 100">
    <h2>Performance</h2>
    <span class="value" data-value="96.1" data-amplitude="0.6"></span> %
  </section>
  <section class="panel gauge" style="--low: 98.5; --high: 100">
    <h2>Quality</h2>
    <span class="value" data-value="99.5" data-amplitude="0.15"></span> %
  </section>
</div>

<section class="panel">
  <h2>Bottles per shift hour <small>Target 16,000</small></h2>
  <div
    class="column-chart"
    data-values="15200 17350 16900 12400 17100 16730 16800"
    data-labels="1st 2nd 3rd 4th 5th 6th 7th"
    data-min="0"
    data-max="20000"
    data-target="16000"
  ></div>
</section>

<section class="panel">
  <h2>Downtime <small>28 min</small></h2>
  <table>
    <tr>
      <td>Changeover</td>
      <td><div class="bar" style="width: 100%"></div></td>
      <td>16 min</td>
    </tr>
    <tr>
      <td>Label jam</td>
      <td><div class="bar" style="width: 50%"></div></td>
      <td>8 min</td>
    </tr>
    <tr>
      <td>Cap feed</td>
      <td><div class="bar" style="width: 25%"></div></td>
      <td>4 min</td>
    </tr>
  </table>
</section>
