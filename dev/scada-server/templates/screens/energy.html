<svg viewBox="0 0 904 450" role="img" aria-label="Energy flow of the batch">
  <!-- Total -->
  <rect class="current" x="250" y="102" width="18" height="250" />
  <text class="name" x="0" y="176">Batch 4718</text>
  <text x="0" y="256">
    <tspan class="value" style="font-size: 84px" data-value="412" data-amplitude="4" />
    kWh
  </text>
  <text x="0" y="298">4 % below target</text>

  <!-- Pasteurizer -->
  <path class="pale-liquid" d="M268 102C470 102 470 14 672 14v110C470 124 470 212 268 212z" />
  <rect class="current" x="672" y="14" width="18" height="110" />
  <text x="712" y="55">Pasteurizer</text>
  <text x="712" y="99">
    <tspan class="value" data-value="181" data-amplitude="2" />
    kWh
  </text>

  <!-- Chiller -->
  <path class="pale-liquid" d="M268 212C470 212 470 166 672 166v65C470 231 470 277 268 277z" />
  <rect class="current" x="672" y="166" width="18" height="65" />
  <text x="712" y="184">Chiller</text>
  <text x="712" y="228">
    <tspan class="value" data-value="107" data-amplitude="2" />
    kWh
  </text>

  <!-- Compressed air -->
  <path class="pale-liquid" d="M268 277C470 277 470 280 672 280v45C470 325 470 322 268 322z" />
  <rect class="current" x="672" y="280" width="18" height="45" />
  <text x="712" y="288">Compressed air</text>
  <text x="712" y="332">
    <tspan class="value" data-value="74" data-amplitude="2" />
    kWh
  </text>

  <!-- Drives -->
  <path class="pale-liquid" d="M268 322C470 322 470 384 672 384v30C470 414 470 352 268 352z" />
  <rect class="current" x="672" y="384" width="18" height="30" />
  <text x="712" y="385">Drives</text>
  <text x="712" y="429">
    <tspan class="value" data-value="50" data-amplitude="2" />
    kWh
  </text>
</svg>

<div class="gauges">
  <section class="panel gauge" style="--low: 200; --high: 340">
    <h2>Electric power</h2>
    <span class="value" data-value="286"></span> kW
  </section>
  <section class="panel gauge" style="--low: 8; --high: 14">
    <h2>Steam</h2>
    <span class="value" data-value="11.4"></span> t/h
  </section>
  <section class="panel gauge" style="--low: 6; --high: 7.5">
    <h2>Compressed air</h2>
    <span class="value" data-value="6.8" data-amplitude="0.2"></span> bar
  </section>
</div>

<section class="panel">
  <h2>Last eight batches <small>Target 430 kWh</small></h2>
  <div
    class="column-chart"
    data-values="438 421 446 509 427 418 424 412"
    data-labels="4711 4712 4713 4714 4715 4716 4717 4718"
    data-min="0"
    data-max="600"
    data-target="430"
  ></div>
</section>

<section class="panel">
  <h2>By source <small>3,495 kWh in eight batches</small></h2>
  <table>
    <tr>
      <td>Grid</td>
      <td><div class="bar" style="width: 100%"></div></td>
      <td>1,573 kWh</td>
    </tr>
    <tr>
      <td>Gas</td>
      <td><div class="bar" style="width: 98%"></div></td>
      <td>1,538 kWh</td>
    </tr>
    <tr>
      <td>Solar</td>
      <td><div class="bar" style="width: 24%"></div></td>
      <td>384 kWh</td>
    </tr>
  </table>
</section>
