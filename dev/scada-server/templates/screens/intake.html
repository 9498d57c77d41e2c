<svg viewBox="0 0 904 450" role="img" aria-label="Intake pumps">
  <!-- Intake well -->
  <path class="pale-liquid" d="M2 220H150V420H2z" />
  <path class="pipe" d="M2 130V420H150V130" />
  <text x="0" y="52">LT-100 Well</text>
  <text x="0" y="96">
    <tspan class="value" data-value="4.2" />
    m
  </text>
  <path class="pipe" d="M96 380V170H190V244M190 170V96H660V392H190V244H660" />

  <!-- P-101 -->
  <use class="running" href="#valve" x="246" y="96" />
  <use class="running" href="#pump" x="336" y="96" />
  <use class="running" href="#valve" x="606" y="96" />
  <text class="name middle" x="336" y="50">P-101</text>
  <text x="396" y="78">
    <tspan class="value" data-value="418" />
    m³/h
  </text>
  <text x="396" y="132">Running</text>
  <use href="#warning" x="270" y="40" />

  <!-- P-102 -->
  <use class="running" href="#valve" x="246" y="244" />
  <use class="running" href="#pump" x="336" y="244" />
  <use class="running" href="#valve" x="606" y="244" />
  <text class="name middle" x="336" y="198">P-102</text>
  <text x="396" y="226">
    <tspan class="value" data-value="424" />
    m³/h
  </text>
  <text x="396" y="280">Running</text>

  <!-- P-103 -->
  <use class="running" href="#valve" x="246" y="392" />
  <use class="stopped" href="#pump" x="336" y="392" />
  <use class="stopped" href="#valve" x="606" y="392" />
  <text class="name middle" x="336" y="346">P-103</text>
  <text x="396" y="374">Standby</text>

  <!-- Reservoir -->
  <path class="pipe outlet" d="M660 244H724" />
  <rect class="equipment" x="734" y="130" width="168" height="290" rx="30" />
  <rect class="running" x="803" y="162" width="30" height="226" />
  <rect class="liquid" x="807" y="214" width="22" height="170" />
  <path class="outline" d="M833 182h12M833 340h12" />
  <text class="end" x="904" y="52">LT-110 Reservoir</text>
  <text class="end" x="904" y="96">
    <tspan class="value" data-value="78" data-amplitude="1.5" />
    %
  </text>
</svg>

<div class="gauges">
  <section class="panel gauge" style="--low: 3; --high: 4.4">
    <h2>Header pressure</h2>
    <span class="value" data-value="3.8"></span> bar
  </section>
  <section class="panel gauge" style="--low: 1; --high: 5">
    <h2>Turbidity</h2>
    <span class="value" data-value="2.4" data-amplitude="0.4"></span> NTU
  </section>
  <section class="panel gauge" style="--low: 4; --high: 16">
    <h2>Water temp.</h2>
    <span class="value" data-value="9.7" data-amplitude="0.2"></span> °C
  </section>
</div>

<section class="panel">
  <h2>Total flow <small>Setpoint 840 m³/h</small></h2>
  <div class="trend" data-value="842" data-min="780" data-max="900" data-target="840"></div>
</section>

<section class="panel">
  <h2>Events <small>1 active warning</small></h2>
  <table>
    <tr>
      <td data-age-minutes="9"></td>
      <td>P-101 bearing vibration high</td>
      <td><mark>Warning</mark></td>
    </tr>
    <tr>
      <td data-age-minutes="54"></td>
      <td>Screen rake cycle finished</td>
      <td>S-100</td>
    </tr>
    <tr>
      <td data-age-minutes="183"></td>
      <td>Duty changed from P-103 to P-102</td>
      <td>Auto</td>
    </tr>
  </table>
</section>
