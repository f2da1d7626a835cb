const { runServerCode } = require('./server');

// The product's limit for a live notice. It is also shorter than the poll, so only the socket can meet it.
const LIVE_TIMEOUT = { timeout: 5000 };

/** Sets the text `fields` of the demo complex through `save()`, which publishes the change. */
function updateComplex(fields) {
  return runServerCode(`
complex = Complex.objects.get(name="Los Olivos")
for name, value in ${JSON.stringify(fields)}.items():
    setattr(complex, name, value)
complex.save()`);
}

function setComplexStatus(status, reason = '') {
  return updateComplex({ status, pause_reason: reason });
}

function setMinAppVersion(version) {
  return updateComplex({ min_app_version: version });
}

module.exports = { LIVE_TIMEOUT, setComplexStatus, setMinAppVersion };
