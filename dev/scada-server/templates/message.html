<main class="dialog">
  <h1>{{title}}</h1>
  <p>{{text}}</p>
</main>
