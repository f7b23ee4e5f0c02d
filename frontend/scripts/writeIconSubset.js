// Usage: node writeIconSubset.js OUTPUT_DIRECTORY
// Writes an icon font with only the glyphs whose names occur as string literals in `src`.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const glyphMap = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');
const subsetFont = require('subset-font');

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const STRING_LITERAL = /(?<=['"])[a-z0-9-]+(?=['"])/g;

function readFiles(directory, namePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(path.join(directory, name)));
}

async function writeIconSubset(outputDirectory) {
  const source = readFiles(SOURCE_DIRECTORY, /\.tsx?$/).join('\n');
  const literals = new Set(source.match(STRING_LITERAL));
  const codePoints = Object.entries(glyphMap)
    .filter(([name]) => literals.has(name))
    .map(([, codePoint]) => codePoint);
  const [fullFont] = readFiles(outputDirectory, /MaterialCommunityIcons\.\w+\.ttf$/);
  const subset = await subsetFont(fullFont, String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
  });
  writeFileSync(path.join(outputDirectory, 'icon-subset.woff2'), subset);
}

void writeIconSubset(path.resolve(process.argv[2]));
