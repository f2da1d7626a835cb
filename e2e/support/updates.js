const { runServerCode } = require('./server');

function setMinAppVersion(version) {
  return runServerCode(`
complex = Complex.objects.get(name="Los Olivos")
complex.min_app_version = "${version}"
complex.save()`);
}

module.exports = { setMinAppVersion };
