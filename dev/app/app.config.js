require('tsx/cjs');

module.exports = require('@dayfarer/frontend/app.config.ts').default;
