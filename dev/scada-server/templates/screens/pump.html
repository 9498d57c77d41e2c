<svg viewBox="0 0 904 450" role="img" aria-label="Pump P-101">
  <!-- Base -->
  <path class="stopped" d="M96 360h50v32H96zM250 360h50v32H250zM486 320h56l14 72H472zM650 360h70l10 32H640z" />
  <rect class="equipment" x="40" y="392" width="740" height="20" />

  <!-- Motor -->
  <rect class="equipment" x="156" y="166" width="84" height="30" rx="4" />
  <rect class="equipment" x="36" y="208" width="50" height="140" rx="18" />
  <rect class="running" x="72" y="192" width="256" height="172" rx="18" />
  <path class="outline" d="M100 222H300M100 250H300M100 278H300M100 306H300M100 334H300" />
  <text class="middle" x="200" y="444">Motor, 75 kW</text>

  <!-- Shaft, coupling and bearing -->
  <rect class="stopped" x="328" y="268" width="300" height="20" />
  <rect class="equipment" x="366" y="244" width="26" height="68" rx="4" />
  <rect class="equipment" x="392" y="244" width="26" height="68" rx="4" />
  <rect class="running" x="452" y="234" width="124" height="88" rx="10" />
  <text class="middle" x="514" y="444">Bearing</text>

  <!-- Pump -->
  <path class="pipe outlet" d="M685 160V126H898" />
  <path class="pipe outlet" d="M904 278H802" />
  <rect class="running" x="661" y="160" width="48" height="40" />
  <rect class="equipment" x="647" y="150" width="76" height="14" />
  <rect class="running" x="740" y="250" width="40" height="56" />
  <rect class="equipment" x="778" y="236" width="14" height="84" />
  <rect class="running" x="618" y="186" width="134" height="184" rx="56" />
  <text class="name middle" x="685" y="287">P-101</text>
  <text class="middle" x="685" y="444">Pump</text>
  <text class="end" x="904" y="338">Suction</text>

  <!-- Sensors -->
  <path class="leader" d="M110 106V192M290 106V192M514 106V234" />
  <text x="0" y="44">Motor current</text>
  <text x="0" y="88">
    <tspan class="value" data-value="112" />
    A
  </text>
  <text x="220" y="44">Winding</text>
  <text x="220" y="88">
    <tspan class="value" data-value="74" data-amplitude="2" />
    °C
  </text>
  <text x="424" y="44">Vibration</text>
  <text x="424" y="88">
    <tspan class="value" data-value="4.8" data-amplitude="0.25" />
    mm/s
  </text>
  <use href="#warning" x="592" y="74" />
  <text class="end" x="904" y="44">Discharge</text>
  <text class="end" x="904" y="88">
    <tspan class="value" data-value="418" />
    m³/h
  </text>
</svg>

<div class="gauges">
  <section class="panel gauge" style="--low: 1.5; --high: 4.5">
    <h2>Vibration</h2>
    <span class="value" data-value="4.8" data-amplitude="0.25"></span> mm/s
  </section>
  <section class="panel gauge" style="--low: 30; --high: 75">
    <h2>Bearing temp.</h2>
    <span class="value" data-value="63" data-amplitude="2"></span> °C
  </section>
  <section class="panel gauge" style="--low: 1200; --high: 1600">
    <h2>Speed</h2>
    <span class="value" data-value="1465" data-amplitude="8"></span> rpm
  </section>
</div>

<section class="panel">
  <h2>Bearing vibration <small>Warning limit 4.5 mm/s</small></h2>
  <div class="trend" data-value="4.8" data-amplitude="0.25" data-min="3.5" data-max="5.5" data-target="4.5"></div>
</section>

<section class="panel">
  <h2>Maintenance <small>18,412 operating hours</small></h2>
  <table>
    <tr>
      <td>Now</td>
      <td>Check the drive-end bearing</td>
      <td><mark>Due</mark></td>
    </tr>
    <tr>
      <td>In 88 h</td>
      <td>Grease the motor bearings</td>
      <td>Planned</td>
    </tr>
    <tr>
      <td>In 1,588 h</td>
      <td>Replace the mechanical seal</td>
      <td>Planned</td>
    </tr>
  </table>
</section>
