// A development build finds this project by the app's name, slug and scheme.
const { name, slug, scheme } = require('../app.json').expo;

module.exports = { name, slug, scheme };
