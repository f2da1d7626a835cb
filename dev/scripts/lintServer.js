const { rootDirectory } = require('./environment');
const { runPython } = require('./python');

runPython(['-m', 'ruff', 'check', '.'], { cwd: rootDirectory });
runPython(['-m', 'ruff', 'format', '--check', '.'], { cwd: rootDirectory });
runPython(['-m', 'mypy'], { env: process.env });
runPython(['manage.py', 'makemigrations', '--check', '--dry-run']);
