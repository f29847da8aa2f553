// Derives assets/fonts/solid-icons.* from the Font Awesome icons whose names are strings in src.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createFont } from 'fonteditor-core';

const SOURCE_PATH = 'assets/fonts/source/font-awesome-solid';
const OUTPUT_PATH = 'assets/fonts/solid-icons';
// The licence reserves the name Font Awesome for the unmodified font.
const FONT_NAME = 'BaylightSolidIcons';

const sourceCode = readdirSync('src', { recursive: true })
  .filter((filePath) => /(?<!\.test|\.generated)\.tsx?$/.test(filePath))
  .map((filePath) => readFileSync(`src/${filePath}`, 'utf8'))
  .join('\n');

const glyphs = Object.entries(JSON.parse(readFileSync(`${SOURCE_PATH}.json`, 'utf8'))).filter(
  ([iconName]) => sourceCode.includes(`'${iconName}'`) || sourceCode.includes(`"${iconName}"`),
);

const font = createFont(readFileSync(`${SOURCE_PATH}.ttf`), {
  type: 'ttf',
  subset: glyphs.map(([, codePoint]) => codePoint),
});
const fontTables = font.get();
fontTables.name = {
  copyright: fontTables.name.copyright,
  fontFamily: FONT_NAME,
  fontSubFamily: 'Regular',
  uniqueSubFamily: FONT_NAME,
  fullName: FONT_NAME,
  postScriptName: FONT_NAME,
};

writeFileSync(`${OUTPUT_PATH}.ttf`, font.write({ type: 'ttf' }));
writeFileSync(`${OUTPUT_PATH}.json`, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
console.log(`Wrote ${glyphs.length} icons`);
