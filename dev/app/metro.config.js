module.exports = require('../../frontend/metro.shared.cjs')(__dirname);
