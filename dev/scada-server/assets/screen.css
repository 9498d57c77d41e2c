/* The width is fixed, as on a screen that was drawn for a control room monitor. */
.screen {
  display: flex;
  flex-direction: column;
  width: 960px;
  min-height: 100vh;
  font-size: 26px;
}

header {
  display: flex;
  gap: 20px;
  padding: 0 28px;
  border-bottom: 2px solid var(--border);
  background: var(--grid);
  color: var(--label);
  line-height: 56px;
}

header h1 {
  color: var(--text);
  font-size: inherit;
}

header .area,
main {
  flex: 1;
}

nav {
  display: flex;
  gap: 2px;
  padding-top: 2px;
  background: var(--border);
}

nav a {
  flex: 1;
  background: var(--grid);
  color: var(--label);
  line-height: 96px;
  text-align: center;
  text-decoration: none;
}

nav a[aria-current='true'] {
  background: var(--highlight);
  box-shadow: inset 0 6px var(--value);
  color: var(--text);
  font-weight: 600;
}
