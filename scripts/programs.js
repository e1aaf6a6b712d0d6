const fs = require('node:fs');
const path = require('node:path');

const findProgram = (name, folders = process.env.PATH) =>
  folders
    .split(path.delimiter)
    .map((folder) => path.join(folder, process.platform === 'win32' ? `${name}.exe` : name))
    .find((file) => fs.existsSync(file));

const findChromium = () =>
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => findProgram(name)).find(Boolean);

module.exports = { findProgram, findChromium };
