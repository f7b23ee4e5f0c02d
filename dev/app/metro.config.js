const { createMetroConfig } = require('@dayfarer/frontend/scripts/createMetroConfig');

module.exports = createMetroConfig(__dirname);
