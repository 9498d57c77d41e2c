<svg viewBox="0 0 904 450" role="img" aria-label="Filling line">
  <!-- Product tank -->
  <path class="pipe" d="M0 56H272M340 150V200" />
  <use class="running" href="#control-valve" x="170" y="56" />
  <text x="0" y="40">Product</text>
  <rect class="equipment" x="270" y="10" width="140" height="146" rx="30" />
  <rect class="running" x="325" y="30" width="30" height="106" />
  <rect class="liquid" x="329" y="60" width="22" height="72" />
  <text x="0" y="112">FT-301 Flow</text>
  <text x="0" y="156">
    <tspan class="value" data-value="9.0" />
    m³/h
  </text>
  <text x="440" y="62">LT-302 Level</text>
  <text x="440" y="106">
    <tspan class="value" data-value="71" />
    %
  </text>
  <text class="end" x="904" y="62">Line speed</text>
  <text class="end" x="904" y="106">
    <tspan class="value" data-value="18000" data-amplitude="420" />
    bottles/h
  </text>

  <!-- Machines -->
  <path class="outline" d="M22 240V376M210 240V376" />
  <path class="pipe" d="M60 240v24M116 240v24M172 240v24" />
  <rect class="running" x="14" y="184" width="204" height="58" rx="4" />
  <text class="name middle" x="116" y="222">Rinser</text>
  <path class="outline" d="M246 240V376M434 240V376" />
  <path class="pipe" d="M284 240v24M340 240v24M396 240v24" />
  <rect class="running" x="238" y="184" width="204" height="58" rx="4" />
  <text class="name middle" x="340" y="222">Filler</text>
  <path class="outline" d="M470 240V376M658 240V376" />
  <path class="pipe" d="M508 240v24M564 240v24M620 240v24" />
  <rect class="running" x="462" y="184" width="204" height="58" rx="4" />
  <text class="name middle" x="564" y="222">Capper</text>
  <path class="outline" d="M694 240V376M882 240V376" />
  <path class="pipe" d="M732 240v24M788 240v24M844 240v24" />
  <rect class="running" x="686" y="184" width="204" height="58" rx="4" />
  <text class="name middle" x="780" y="222">Labeler</text>
  <use href="#warning" x="862" y="213" />

  <!-- Conveyor -->
  <use class="running" href="#bottle" x="60" y="374" />
  <use class="running" href="#bottle" x="116" y="374" />
  <use class="running" href="#bottle" x="172" y="374" />
  <use class="running" href="#full-bottle" x="284" y="374" />
  <use class="running" href="#full-bottle" x="340" y="374" />
  <use class="running" href="#full-bottle" x="396" y="374" />
  <use class="running" href="#capped-bottle" x="508" y="374" />
  <use class="running" href="#capped-bottle" x="564" y="374" />
  <use class="running" href="#capped-bottle" x="620" y="374" />
  <use class="running" href="#labeled-bottle" x="732" y="374" />
  <use class="running" href="#labeled-bottle" x="788" y="374" />
  <use class="running" href="#labeled-bottle" x="844" y="374" />
  <rect class="equipment" x="2" y="376" width="900" height="22" rx="11" />
  <text class="middle" x="116" y="436">Running</text>
  <text class="middle" x="340" y="436">Running</text>
  <text class="middle" x="564" y="436">Running</text>
  <text class="name middle" x="788" y="436">Labels low</text>
</svg>

<div class="gauges">
  <section class="panel gauge" style="--low: 497; --high: 503">
    <h2>Fill volume</h2>
    <span class="value" data-value="500.4" data-amplitude="1.2"></span> ml
  </section>
  <section class="panel gauge" style="--low: 4; --high: 8">
    <h2>Product temp.</h2>
    <span class="value" data-value="6.2" data-amplitude="0.4"></span> °C
  </section>
  <section class="panel gauge" style="--low: 1.5; --high: 2.2">
    <h2>Cap torque</h2>
    <span class="value" data-value="1.75"></span> Nm
  </section>
</div>

<section class="panel">
  <h2>Line speed <small>Target 18,000 bottles/h</small></h2>
  <div
    class="trend"
    data-value="18000"
    data-amplitude="420"
    data-min="17000"
    data-max="19000"
    data-target="18000"
  ></div>
</section>

<section class="panel">
  <h2>Events <small>1 active warning</small></h2>
  <table>
    <tr>
      <td data-age-minutes="4"></td>
      <td>Label reel below 10 %</td>
      <td><mark>Warning</mark></td>
    </tr>
    <tr>
      <td data-age-minutes="38"></td>
      <td>Batch 4718 started: still water 0.5 l</td>
      <td>Filler</td>
    </tr>
    <tr>
      <td data-age-minutes="71"></td>
      <td>Cap hopper refilled</td>
      <td>Capper</td>
    </tr>
  </table>
</section>
