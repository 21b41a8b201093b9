const { readFileSync } = require('node:fs');
const path = require('node:path');
const express = require('express');
const Metro = require('metro');
const config = require('./metro.config');

const isDevBundle = !process.argv.includes('--production');

const page = readFileSync(path.join(__dirname, 'index.html'), 'utf8')
  .replace('{{apiUrl}}', `http://localhost:${process.env.PORT ?? 3000}`)
  .replace(
    '{{bundleUrl}}',
    `/dev/preview/index.bundle?platform=web&dev=${isDevBundle}&minify=false`,
  );

const pageServer = express()
  .get('/', (_request, response) => response.send(page))
  .get('/preview.css', express.static(__dirname))
  .get('/sampleMeal.jpg', express.static(__dirname))
  .get('/fonts/MaterialDesignIcons.ttf', (_request, response) =>
    response.sendFile(
      require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
      { dotfiles: 'allow' },
    ),
  )
  .use(
    '/fonts',
    express.static(
      path.join(__dirname, '../../android/app/src/main/assets/fonts'),
    ),
  )
  .use('/sql.js', express.static(path.dirname(require.resolve('sql.js'))));

Metro.runServer(config, {
  host: '127.0.0.1',
  watch: isDevBundle,
  unstable_extraMiddleware: [pageServer],
  onReady: () =>
    console.log(
      `Preview: http://localhost:${config.server.port} (demo account: /?account=demo)`,
    ),
});
