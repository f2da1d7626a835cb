const { spawnSync } = require('node:child_process');

const { serverDirectory, serverEnvironment } = require('./environment');

function findPythonPath() {
  const result = spawnSync('poetry', ['env', 'info', '--executable'], { cwd: serverDirectory, encoding: 'utf8' });
  if (result.status !== 0) {
    console.error('The server has no Python environment. Install Poetry 2, then run: poetry -C server install');
    process.exit(1);
  }
  return result.stdout.trim();
}

const pythonPath = findPythonPath();

/** Runs the server's interpreter with the development settings, and exits this process if it fails. */
function runPython(pythonArguments, options) {
  const { status } = spawnSync(pythonPath, pythonArguments, {
    cwd: serverDirectory,
    env: serverEnvironment,
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) process.exit(status ?? 1);
}

module.exports = { pythonPath, runPython };
