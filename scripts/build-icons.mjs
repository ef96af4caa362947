// Cuts the Material Icons font down to the icons named in assets/icons.json.
// To add some: npm run icons -- thumb-up wifi-off
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const VENDOR = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const all = readJson(`${VENDOR}/glyphmaps/MaterialIcons.json`);
const names = [...Object.keys(readJson('assets/icons.json')), ...process.argv.slice(2)].sort();
const unknown = names.filter((name) => !all[name]);
if (unknown.length) throw new Error(`Not a Material icon: ${unknown.join(', ')}`);

const used = Object.fromEntries(names.map((name) => [name, all[name]]));
const font = readFileSync(`${VENDOR}/Fonts/MaterialIcons.ttf`);
const characters = String.fromCodePoint(...Object.values(used));
writeFileSync('assets/icons.ttf', await subsetFont(font, characters, { targetFormat: 'truetype' }));
writeFileSync('assets/icons.json', `${JSON.stringify(used, null, 2)}\n`);
