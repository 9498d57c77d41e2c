import type { ColorScheme } from '@/constants/palettes';

import type { TileCoordinates } from './projection';

// The fake world repeats one town, which fills a tile at this zoom level (about 3 km).
const TOWN_ZOOM = 13;
const TOWN_SIZE = 1024;

const COLORS = {
  light: {
    land: '#F1EFE9',
    site: '#E6E3E6',
    building: '#D3CFD2',
    park: '#CDE6C0',
    water: '#A9D3F0',
    street: '#FFFFFF',
    road: '#FBDD9A',
    rail: '#A9ADB3',
    label: '#666D75',
  },
  dark: {
    land: '#232A31',
    site: '#2A3039',
    building: '#3A424D',
    park: '#1F3A30',
    water: '#16324D',
    street: '#3B4550',
    road: '#6B6248',
    rail: '#59636E',
    label: '#A3AFBA',
  },
};

function drawTown(colorScheme: ColorScheme): string {
  const { land, site, building, park, water, street, road, rail, label } = COLORS[colorScheme];
  return `
    <pattern id="blocks" width="88" height="64" patternUnits="userSpaceOnUse" patternTransform="rotate(-14)">
      <path d="M0 2H88M2 0V64M2 34H50M50 2V64" stroke="${street}" stroke-width="3"/>
      <path d="M8 8h14v8H8zM26 8h18v8H26zM8 21h22v8H8zM35 20h9v9h-9zM56 8h9v22h-9zM72 8h11v12H72zM8 40h10v18H8zM24 40h20v8H24zM56 38h26v9H56zM60 52h14v7H60z" fill="${building}" opacity=".55"/>
    </pattern>
    <rect width="1024" height="1024" fill="${land}"/>
    <rect width="1024" height="1024" fill="url(#blocks)"/>
    <path d="M0 560C200 560 300 500 440 535S620 610 720 590 900 560 1024 560" fill="none" stroke="${park}" stroke-width="70"/>
    <path d="M590 300l110-28 30 120-110 26zM330 640l110-26 26 108-110 28zM120 180l160-40 30 130-160 40zM760 740l150-36 30 120-150 38z" fill="${park}"/>
    <path d="M0 560C200 560 300 500 440 535S620 610 720 590 900 560 1024 560" fill="none" stroke="${water}" stroke-width="30"/>
    <ellipse cx="402" cy="690" rx="28" ry="16" fill="${water}"/>
    <path d="M420 350h150v136H420zM500 622h120v86H500z" fill="${site}" stroke="${street}" stroke-width="4"/>
    <path d="M420 424h150M484 350v136" stroke="${street}" stroke-width="3"/>
    <path d="M430 362h44v30h-44zM430 400h26v16h-26zM494 360h66v54h-66zM430 436h44v40h-44zM494 434h30v20h-30zM532 434h28v42h-28zM510 632h40v22h-40z" fill="${building}"/>
    <g fill="${water}" stroke="${building}" stroke-width="2">
      <circle cx="572" cy="644" r="12"/><circle cx="602" cy="644" r="12"/><path d="M510 682h46v18h-46zM564 682h46v18h-46z"/>
    </g>
    <path d="M0 300C240 300 420 340 560 296S860 300 1024 300" fill="none" stroke="${rail}" stroke-width="2" stroke-dasharray="8 3"/>
    <path d="M400 0C400 200 380 380 404 490S490 640 480 760 400 900 400 1024M0 780C260 780 420 736 620 730S880 780 1024 780" fill="none" stroke="${road}" stroke-width="7"/>
    <g fill="${label}" font-family="sans-serif" font-size="7" text-anchor="middle" stroke="${land}" stroke-width="1.5" paint-order="stroke">
      <text x="505" y="472">Plant A</text><text x="560" y="672">Water Works</text><text x="655" y="350">Mill Park</text>
      <text x="500" y="336" letter-spacing="1.2">NORTH HARBOUR</text>
      <text transform="translate(520 562) rotate(19)" font-style="italic" stroke="none">River Aue</text>
    </g>`;
}

/** The bundled fake tile source. Returns the tile as an SVG data URI. */
export function getFakeTileUri({ z, x, y }: TileCoordinates, colorScheme: ColorScheme): string {
  const tilesPerSide = 2 ** Math.max(z - TOWN_ZOOM, 0);
  const size = TOWN_SIZE / tilesPerSide;
  const viewBox = [(x % tilesPerSide) * size, (y % tilesPerSide) * size, size, size].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${drawTown(colorScheme)}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
