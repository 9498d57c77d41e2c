<form class="dialog" method="post">
  <h1>SCADA Web Client</h1>
  <p>Log in to see the process screens.</p>
  <label>Username <input name="username" autocomplete="username" autocapitalize="none" required /></label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required /></label>
  <p role="alert">{{errorMessage}}</p>
  <button type="submit">Log in</button>
</form>
