<div class="screen">
  <header>
    <h1>{{title}}</h1>
    <span class="area">{{area}}</span>
    <span id="username">{{username}}</span>
    <time id="clock"></time>
  </header>
  <main>{{content}}</main>
  <nav><a href="{{baseUrl}}/">Overview</a>{{tabs}}</nav>
</div>
<script type="module" src="/assets/updateScreen.js"></script>
