module.exports = {
  ...require('../app.config'),
  platforms: ['web'],
  web: { favicon: '../../frontend/assets/images/icon.png' },
};
