// Preloaded into each third-party server. It reports to startServerProcess.ts and changes no request or response.
const { subscribe } = require('node:diagnostics_channel');

subscribe('http.server.request.start', ({ request: { method, url, headers } }) => {
  process.send({ method, url, authorization: headers.authorization });
});

// The IPC channel closes when the test runner exits, also after a crash.
process.on('disconnect', () => process.exit());
