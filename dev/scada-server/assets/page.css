@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/400Regular/IBMPlexSans_400Regular.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/600SemiBold/IBMPlexSans_600SemiBold.ttf');
}

:root {
  --background: #dddfe1;
  --panel: #eaeced;
  --highlight: #f8f9f9;
  --equipment: #c6cacd;
  --stopped: #8d9398;
  --border: #bcc1c5;
  --grid: #d3d6d9;
  --outline: #6b7177;
  --label: #50565c;
  --text: #23282d;
  --value: #16408c;
  --liquid: #8ea6cc;
  --pale-liquid: #b3c1d8;
  --warning: #f0b429;
  --alarm: #b3261e;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: 'IBM Plex Sans', sans-serif;
  -webkit-text-size-adjust: 100%;
}

.dialog {
  display: grid;
  gap: 16px;
  width: min(380px, 100% - 40px);
  margin: 48px auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-top: 4px solid var(--value);
  background: var(--panel);
}

.dialog h1 {
  font-size: 22px;
}

.dialog p,
.dialog label {
  color: var(--label);
}

.dialog [role='alert'] {
  color: var(--alarm);
}

.dialog input,
.dialog button {
  width: 100%;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 2px;
  font: inherit;
}

.dialog input {
  margin-top: 4px;
}

.dialog button {
  border: 0;
  background: var(--value);
  color: var(--highlight);
  font-weight: 600;
}
