// Redraws the app's icons: a compass needle, with three teammates on the ring around it.
import { join } from "node:path";
import sharp from "sharp";

const BLUE = "#1264a3";
const RING = 300;

const teammates = [60, 180, 300].map((degrees) => {
  const angle = (degrees * Math.PI) / 180;
  return `cx="${RING * Math.sin(angle)}" cy="${-RING * Math.cos(angle)}"`;
});

const mark = (teammateColor: string) => `
  <mask id="gaps">
    <rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
    ${teammates.map((at) => `<circle ${at} r="100"/>`).join("")}
  </mask>
  <circle r="${RING}" fill="none" stroke="#fff" stroke-width="36" mask="url(#gaps)"/>
  ${teammates.map((at) => `<circle ${at} r="68" fill="${teammateColor}"/>`).join("")}
  <path d="M0-185 125 125 0 60-125 125Z" fill="#fff" stroke="#fff" stroke-width="20"
    stroke-linejoin="round"/>`;

const ground = (corner: number) =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${corner}" fill="${BLUE}"/>`;

// Android may crop all but the middle 61% of an adaptive icon.
const inSafeZone = (art: string) => `<g transform="scale(0.72)">${art}</g>`;

const AMBER = "#f59e0b";
const pictures = {
  "public/icon-192": { size: 192, art: ground(0) + mark(AMBER) },
  "public/icon-512": { size: 512, art: ground(0) + mark(AMBER) },
  "assets/icon": { size: 1024, art: ground(0) + mark(AMBER) },
  "assets/adaptive-icon": { size: 1024, art: inSafeZone(mark(AMBER)) },
  "assets/monochrome-icon": { size: 1024, art: inSafeZone(mark("#fff")) },
  "assets/splash": { size: 512, art: ground(230) + mark(AMBER) },
  "assets/favicon": { size: 96, art: ground(230) + mark(AMBER) },
};

for (const [name, { size, art }] of Object.entries(pictures)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${art}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({ palette: true })
    .toFile(join(import.meta.dir, `../apps/mobile/${name}.png`));
}
