<svg viewBox="0 0 904 450" role="img" aria-label="Steam boiler">
  <!-- Feedwater -->
  <path class="pipe" d="M0 182H270" />
  <use class="running" href="#pump" x="62" y="182" />
  <use class="running" href="#control-valve" x="172" y="182" />
  <text x="0" y="62">FT-{{unit}}00 Feedwater</text>
  <text x="0" y="106">
    <tspan class="value" data-value="{{feedFlow}}" />
    t/h
  </text>

  <!-- Gas -->
  <path class="pipe" d="M0 306H180" />
  <use class="running" href="#control-valve" x="82" y="306" />
  <text x="0" y="384">FT-{{unit}}04 Gas</text>
  <text x="0" y="428">
    <tspan class="value" data-value="{{gasFlow}}" />
    m³/h
  </text>

  <!-- Steam -->
  <path class="pipe outlet" d="M462 112V52H898" />
  <use class="running" href="#control-valve" x="580" y="52" />
  <text x="680" y="34">To steam header</text>
  <text x="700" y="116">PT-{{unit}}02 Steam</text>
  <text x="700" y="160">
    <tspan class="value" data-value="{{pressure}}" />
    bar
  </text>
  <text x="700" y="210">TT-{{unit}}03 Steam</text>
  <text x="700" y="254">
    <tspan class="value" data-value="{{temperature}}" data-amplitude="2" />
    °C
  </text>
  <text x="700" y="304">FT-{{unit}}05 Steam</text>
  <text x="700" y="348">
    <tspan class="value" data-value="{{steamFlow}}" />
    t/h
  </text>

  <!-- Blowdown -->
  <path class="pipe outlet" d="M462 370V424H898" />
  <use class="stopped" href="#valve" x="640" y="424" />
  <text x="700" y="406">Blowdown</text>

  <!-- Shell -->
  <path class="stopped" d="M338 368H392L402 396H328zM532 368H586L596 396H522z" />
  <rect class="equipment" x="438" y="96" width="48" height="18" />
  <rect class="equipment" x="256" y="110" width="412" height="262" rx="56" />
  <path class="pale-liquid" d="M257.5 200H666.5V316a54.5 54.5 0 0 1-54.5 54.5H312a54.5 54.5 0 0 1-54.5-54.5z" />
  <rect class="equipment" x="286" y="218" width="290" height="12" rx="6" />
  <rect class="equipment" x="286" y="242" width="290" height="12" rx="6" />
  <path class="running" d="M256 272H542a34 34 0 0 1 0 68H256z" />
  <path class="equipment" d="M260 306q22-30 66-20l-10 7q34-3 62 13-28 16-62 13l10 7q-44 10-66-20z" />
  <text x="394" y="317">Load</text>
  <text x="458" y="320">
    <tspan class="value" data-value="{{load}}" />
    %
  </text>
  <text x="300" y="172">LT-{{unit}}01 Level</text>
  <text x="462" y="174">
    <tspan class="value" data-value="{{level}}" />
    %
  </text>
  <rect class="running" x="602" y="146" width="30" height="190" />
  <path d="M617 332V150" pathLength="100" stroke="var(--liquid)" stroke-width="22" stroke-dasharray="{{level}} 100" />
  <path class="outline" d="M632 170h12M632 250h12" />

  <!-- Burner -->
  <path class="running" d="M168 282H218L256 268V344L218 330H168z" />
  <rect class="equipment" x="252" y="260" width="16" height="92" />
</svg>

<div class="gauges">
  <section class="panel gauge" style="--low: 2; --high: 4.5">
    <h2>Flue gas O₂</h2>
    <span class="value" data-value="3.1" data-amplitude="0.4"></span> %
  </section>
  <section class="panel gauge" style="--low: 120; --high: 165">
    <h2>Flue gas temp.</h2>
    <span class="value" data-value="148"></span> °C
  </section>
  <section class="panel gauge" style="--low: 1800; --high: 3400">
    <h2>Conductivity</h2>
    <span class="value" data-value="2350" data-amplitude="60"></span> µS/cm
  </section>
</div>

<section class="panel">
  <h2>Steam pressure <small>Setpoint 9.5 bar</small></h2>
  <div class="trend" data-value="{{pressure}}" data-min="8.5" data-max="10.5" data-target="9.5"></div>
</section>

<section class="panel">
  <h2>Events <small>No active alarm</small></h2>
  <table>
    <tr>
      <td data-age-minutes="12"></td>
      <td>Bottom blowdown finished</td>
      <td>XV-{{unit}}06</td>
    </tr>
    <tr>
      <td data-age-minutes="47"></td>
      <td>Level control set to automatic</td>
      <td>LIC-{{unit}}01</td>
    </tr>
    <tr>
      <td data-age-minutes="126"></td>
      <td>Low-water cutoff test passed</td>
      <td>LSL-{{unit}}07</td>
    </tr>
  </table>
</section>
