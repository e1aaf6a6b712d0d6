// Serves a web export on this computer only, with unknown paths falling back to the app.
const http = require('node:http');
const serveHandler = require('serve-handler');

function serve(folder, port = 0) {
  const options = { public: folder, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = http.createServer((request, response) => serveHandler(request, response, options));
  return new Promise((resolve) =>
    server.listen(port, '127.0.0.1', () =>
      resolve({ server, url: `http://127.0.0.1:${server.address().port}` }),
    ),
  );
}

module.exports = { serve };

if (process.argv[1]?.endsWith('serve.js')) {
  const [folder = 'dist', port = '8090'] = process.argv.slice(2);
  serve(folder, Number(port)).then(({ url }) => console.log(`Serving ${folder} at ${url}`));
}
