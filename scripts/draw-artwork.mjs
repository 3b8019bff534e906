// Draws the icon, the splash and the waiting animation into mobile/assets, from one set of shapes.
import fs from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { MOBILE } from './expo.mjs';

const palette = JSON.parse(fs.readFileSync(path.join(MOBILE, 'component/common/palette.json')));
const save = (name, bytes) => fs.writeFileSync(path.join(MOBILE, 'assets', name), bytes);
const points = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

// A notice torn from the roll, with a seal, on a square of 100.
const SLIP = points('28,20 68,20 68,80 63,75 58,80 53,75 48,80 43,75 38,80 33,75 28,80');
const LINES = ['36,32 60,32', '36,42 60,42', '36,52 48,52'].map(points);
const SEAL = { centre: [67, 62], radius: 13 };
const TICK = points('61,62 65.5,66.5 73,57.5');

function png({ size, zoom = 1, corner }) {
  const line = (through, colour) =>
    `<polyline points="${through.join(' ')}" fill="none" stroke="${colour}" stroke-width="4"/>`;
  const ground = `<rect width="100" height="100" rx="${corner}" fill="${palette.plum}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    ${corner === undefined ? '' : ground}
    <g transform="translate(50 50) scale(${zoom}) translate(-52 -50)" stroke-linecap="round" stroke-linejoin="round">
      <polygon points="${SLIP.join(' ')}" fill="${palette.page}" stroke="${palette.page}" stroke-width="3"/>
      ${LINES.map((through) => line(through, palette.plum)).join('')}
      <circle cx="${SEAL.centre[0]}" cy="${SEAL.centre[1]}" r="${SEAL.radius}" fill="${palette.highlight}"/>
      ${line(TICK, palette.ink)}
    </g></svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

save('icon.png', png({ size: 1024, corner: 0 }));
// Android crops a launcher icon to its middle two thirds.
save('icon-foreground.png', png({ size: 1024, zoom: 0.7 }));
save('badge.png', png({ size: 512, corner: 22 }));

const FRAMES = 90;
const fixed = (k) => ({ a: 0, k });
const ease = { i: { x: [0.3], y: [1] }, o: { x: [0.4], y: [0] } };
const moving = (start, end, from, to) => ({
  a: 1,
  k: [
    { t: start, s: from, ...ease },
    { t: end, s: to },
  ],
});
const rgba = (hex) => fixed([...hex.match(/\w\w/g).map((part) => parseInt(part, 16) / 255), 1]);
const outline = (v, c = false) => {
  const straight = v.map(() => [0, 0]);
  return { ty: 'sh', ks: fixed({ c, v, i: straight, o: straight }) };
};
const disc = (centre, radius) => ({
  ty: 'el',
  p: fixed(centre),
  s: fixed([radius * 2, radius * 2]),
});
const fill = (colour) => ({ ty: 'fl', c: rgba(colour), o: fixed(100) });
const stroke = (colour, w) => ({
  ty: 'st',
  c: rgba(colour),
  o: fixed(100),
  w: fixed(w),
  lc: 2,
  lj: 2,
});
const written = (at) => ({
  ty: 'tm',
  s: fixed(0),
  e: moving(at, at + 12, [0], [100]),
  o: fixed(0),
  m: 1,
});
const layer = (shapes, scale = fixed([100, 100, 100])) => {
  const pivot = fixed([...SEAL.centre, 0]);
  const ks = { a: pivot, p: pivot, s: scale, r: fixed(0), o: fixed(100) };
  return { ty: 4, ip: 0, op: FRAMES, st: 0, sr: 1, ks, shapes };
};

// Lottie lists the top layer first.
const layers = [
  layer([outline(TICK), written(50), stroke(palette.ink, 3.5)]),
  layer(
    [disc(SEAL.centre, SEAL.radius), fill(palette.highlight)],
    moving(40, 52, [0, 0, 100], [100, 100, 100]),
  ),
  ...LINES.map((through, row) =>
    layer([outline(through), written(4 + row * 12), stroke(palette.plum, 3.5)]),
  ),
  layer([outline(SLIP, true), stroke(palette.plum, 2.5), fill(palette.page)]),
  layer([disc([50, 50], 48), fill(palette['plum-soft'])]),
].map((each, index) => ({ ...each, ind: index + 1 }));

save(
  'writing.json',
  JSON.stringify({ v: '5.7.0', fr: 30, ip: 0, op: FRAMES, w: 100, h: 100, assets: [], layers }),
);
