// Draws the icons in this folder: npx tsx mobile/assets/draw.mts
import sharp from 'sharp';

const BLUE = '#196EC8';

// On a 100-point square. The tick, window and hubs are holes, so that Android can tint the shape.
const TRUCK = `
  <mask id="truck">
    <g fill="white">
      <rect x="17" y="28" width="44" height="37" rx="5" />
      <path d="M64 38h8a4 4 0 0 1 3.2 1.6l7 9.4a4 4 0 0 1 .8 2.4V61a4 4 0 0 1-4 4H64z" />
    </g>
    <path d="M68 42.5h3.5l5.5 7.5h-9z" />
    <path d="M29 44.5l7 7 13-14" fill="none" stroke="black" stroke-width="5" stroke-linecap="round" stroke-linejoin="round" />
    ${[32, 70].map((x) => `<circle cx="${x}" cy="66" r="9.5" /><circle cx="${x}" cy="66" r="5" stroke="white" stroke-width="4" />`).join('')}
  </mask>`;

await draw('icon.png', 1024, { corner: 0, scale: 1 });
await draw('emblem.png', 512, { corner: 24, scale: 1 });
// Android shows only the middle two thirds of an adaptive icon.
await draw('adaptive-icon.png', 1024, { corner: null, scale: 0.68 });

async function draw(
  name: string,
  size: number,
  { corner, scale }: { corner: number | null; scale: number },
): Promise<void> {
  const background = corner === null ? '' : `<rect width="100" height="100" rx="${corner}" fill="${BLUE}" />`;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      ${TRUCK}${background}
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
        <rect width="100" height="100" fill="white" mask="url(#truck)" />
      </g>
    </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(`${import.meta.dirname}/${name}`);
}
