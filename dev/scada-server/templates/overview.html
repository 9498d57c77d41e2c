<section class="screen-links">{{links}}</section>
