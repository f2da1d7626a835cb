const { mkdirSync } = require('node:fs');
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');

const { METRO_PORT_OFFSET, PREVIEW_PORT_OFFSET } = require('../ports');
const { expoEnvironment, rootDirectory, serverDirectory, serverEnvironment } = require('./environment');
const { pythonPath, runPython } = require('./python');

const apiPort = Number(serverEnvironment.API_PORT);
const metroPort = apiPort + METRO_PORT_OFFSET;
const previewPort = apiPort + PREVIEW_PORT_OFFSET;

const { values: options } = parseArgs({
  // The default host lets a phone on the same network reach the API.
  options: { 'server-only': { type: 'boolean' }, host: { type: 'string', default: '0.0.0.0' } },
});

function buildPythonCommand(name, moduleCommand) {
  return { name, command: `"${pythonPath}" -m ${moduleCommand}`, cwd: serverDirectory, env: serverEnvironment };
}

function buildExpoCommand(name, expoArguments) {
  return { name, command: `expo start ${expoArguments}`, cwd: rootDirectory, env: expoEnvironment };
}

const commands = [
  buildPythonCommand(
    'api',
    `uvicorn config.asgi:application --host ${options.host} --port ${apiPort} --reload --no-access-log --ws-per-message-deflate false`,
  ),
  buildPythonCommand(
    'worker',
    'celery --app config.celery --quiet worker --pool threads --queues celery,calls --without-mingle --without-gossip',
  ),
  buildPythonCommand('beat', `celery --app config.celery --quiet beat --schedule var/beat-schedule-${apiPort}`),
  buildPythonCommand('pbx', 'garita_dev.pbx'),
];

mkdirSync(`${serverDirectory}/var`, { recursive: true });
runPython(['-m', 'garita_dev.prepare']);

if (!options['server-only']) {
  commands.push(
    buildExpoCommand('phone', `--dev-client --port ${metroPort} dev`),
    buildExpoCommand('browser', `--port ${previewPort} dev/browser`),
  );
  console.log(`Browser preview   http://localhost:${previewPort}`);
  console.log(`Metro for phones  port ${metroPort} of this computer\n`);
}

concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }).result.catch(() =>
  process.exit(1),
);
