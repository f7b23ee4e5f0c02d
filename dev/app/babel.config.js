module.exports = require('@dayfarer/frontend/babel.config');
