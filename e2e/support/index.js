const { API_URL } = require('./environment');

module.exports = {
  API_URL,
  demo: require('../../dev/demo.json'),
  ...require('./app'),
  ...require('./browser'),
  ...require('./fixtures'),
  ...require('./screenshots'),
  ...require('./server'),
};
