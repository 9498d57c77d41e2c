<section class="panel">
  <h2>Process value</h2>
  <b data-value="62.0"></b>
</section>
