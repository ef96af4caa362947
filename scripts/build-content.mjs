// Bundles the guide's Markdown and the diagrams' SVG as JSON. With --check it only compares.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const inContent = (path) => new URL(`../content/${path}`, import.meta.url);
const read = (path) => readFileSync(inContent(path), 'utf8').replaceAll('\r\n', '\n').trim();

const chapters = readdirSync(inContent('guide'))
  .filter((name) => name.endsWith('.md'))
  .sort()
  .map((name) => {
    const [, order, id] = /^(\d+)-(.+)\.md$/.exec(name);
    const [, title, body] = /^# (.+?)\n+(.*)$/s.exec(read(`guide/${name}`));
    const diagramIds = [...body.matchAll(/^!\[\]\((.+)\)$/gm)].map((match) => match[1]);
    return { id, order: Number(order), title, body, diagramIds };
  });

const art = Object.fromEntries(
  JSON.parse(read('diagrams.json')).map(({ id, asset }) => [
    id,
    read(asset).replace(/>\s+</g, '><'),
  ]),
);

for (const [file, value] of Object.entries({
  'chapters.json': chapters,
  'diagram-art.json': art,
})) {
  const json = JSON.stringify(value, null, 2);
  if (!process.argv.includes('--check')) writeFileSync(inContent(file), `${json}\n`);
  else if (read(file) !== json) throw new Error(`${file} is out of date. Run: npm run content`);
}
