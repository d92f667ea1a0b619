const which = require('which');

/** Returns the path of Chromium: CHROMIUM_PATH, or else the first known command on PATH. */
function findChromium() {
  const commands = ['chromium', 'chromium-browser', 'google-chrome'];
  const path =
    process.env.CHROMIUM_PATH ??
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

module.exports = { findChromium };
