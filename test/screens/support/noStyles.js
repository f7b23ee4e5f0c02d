// Style sheets are Metro's to compile; under Jest they are empty.
module.exports = {};
