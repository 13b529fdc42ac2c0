// A plain static server for a web build: node scripts/serve.js [folder] [port]
const { createServer } = require('node:http');
const serve = require('serve-handler');

const [folder = 'dist/web', port = 8080] = process.argv.slice(2);

createServer((request, response) => serve(request, response, { public: folder })).listen(
  Number(port),
  '127.0.0.1',
  () => console.log(`Serving ${folder} at http://localhost:${port}`),
);
