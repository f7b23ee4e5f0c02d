const path = require('node:path');
const frontend = require('@dayfarer/frontend/tailwind.config');

module.exports = { ...frontend, content: [...frontend.content, path.join(__dirname, '*.tsx')] };
