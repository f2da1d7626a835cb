/** Each development port is `API_PORT` plus an offset, so an entry point can derive the API's port from its own. */
module.exports = { METRO_PORT_OFFSET: 81, PREVIEW_PORT_OFFSET: 82 };
