<div class="screen">
  <header>
    <h1>{{title}}</h1>
    <span class="area">{{area}}</span>
    <span id="username">{{username}}</span>
    <time id="clock"></time>
  </header>
  <main>{{content}}</main>
  <nav>{{tabs}}</nav>
</div>
<svg width="0" height="0" aria-hidden="true">
  <defs>
    <marker id="arrow" viewBox="0 0 10 10" refX="7" refY="5" markerWidth="4" markerHeight="4" orient="auto">
      <path d="M0 0 10 5 0 10z" fill="var(--outline)" />
    </marker>
    <g id="pump">
      <circle r="34" />
      <path d="M-14-20 22 0-14 20z" />
    </g>
    <path id="valve" d="M-28-19 28 19V-19L-28 19z" />
    <g id="control-valve">
      <use href="#valve" />
      <path d="M0 0V-28M-18-28a18 16 0 0 1 36 0z" />
    </g>
    <path id="bottle" d="M-17 0V-50q0-12 11-24V-88H6V-74q11 12 11 24V0z" />
    <g id="full-bottle">
      <use href="#bottle" />
      <path class="liquid" stroke="none" d="M-15.5-1.5V-52H15.5V-1.5z" />
    </g>
    <g id="capped-bottle">
      <use href="#full-bottle" />
      <path class="stopped" d="M-8-94H8V-85H-8z" />
    </g>
    <g id="labeled-bottle">
      <use href="#capped-bottle" />
      <path d="M-17-40H17V-16H-17z" />
    </g>
    <g id="warning">
      <path class="warning" d="M0-20 21 17H-21z" />
      <path class="name" d="M-2-8H2V5H-2zM-2 8H2V12H-2z" />
    </g>
  </defs>
</svg>
<script type="module" src="/assets/updateScreen.js"></script>
