const { rootDirectory, serverEnvironment } = require('./environment');
const { runPython } = require('./python');

runPython(['-m', 'ruff', 'check', '.'], { cwd: rootDirectory });
runPython(['-m', 'ruff', 'format', '--check', '.'], { cwd: rootDirectory });
runPython(['-m', 'mypy'], { env: process.env });

// makemigrations connects to the database, and a fresh clone has not created its own yet.
const DATABASE_URL = Object.assign(new URL(serverEnvironment.DATABASE_URL), { pathname: '/postgres' }).href;
runPython(['manage.py', 'makemigrations', '--check', '--dry-run'], { env: { ...serverEnvironment, DATABASE_URL } });
