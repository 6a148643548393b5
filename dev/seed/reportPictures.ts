import sharp from 'sharp';

import { MAX_PHOTO_SIDE_PIXELS, PHOTO_QUALITY_PERCENT } from '@domain/photos';

// Each picture is SVG content for a 400 by 300 view box.

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

const DEFINITIONS = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#141a33"/><stop offset="1" stop-color="#a8502b"/></linearGradient>
  <linearGradient id="flame" x2="0" y2="1"><stop stop-color="#e8401c"/><stop offset="1" stop-color="#ffd45e"/></linearGradient>
  <radialGradient id="vignette" r=".75"><stop offset=".4" stop-opacity="0"/><stop offset="1" stop-opacity=".7"/></radialGradient>
  <filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="7"/></filter>
  <pattern id="bricks" width="32" height="20" patternUnits="userSpaceOnUse">
    <rect width="32" height="20" fill="#74402f"/>
    <path d="M0 0H32M0 10H32M8 0V10M24 10V20" stroke="#4a2b22" stroke-width="1.5"/>
  </pattern>`;

export const BURNING_WAREHOUSE = `
  <rect width="400" height="300" fill="url(#sky)"/>
  <g fill="#23222a" filter="url(#blur)">
    ${repeatShape(6, (index) => `<circle cx="${270 - index * 34}" cy="${85 - index * 14}" r="${26 + index * 6}"/>`)}
  </g>
  <path d="M205 140Q200 105 228 84Q228 106 242 104Q240 66 272 44Q268 84 288 92Q296 82 298 70Q330 104 318 140Z" fill="url(#flame)"/>
  <rect x="40" y="140" width="320" height="115" fill="url(#bricks)"/>
  <path d="M28 142L70 116H330L372 142Z" fill="#25262e"/>
  ${repeatShape(7, (index) => `<rect x="${58 + index * 43}" y="156" width="26" height="28" fill="${index < 4 ? '#1b2233' : 'url(#flame)'}"/>`)}
  ${repeatShape(3, (index) => `<rect x="${70 + index * 100}" y="202" width="60" height="53" fill="#565e6b"/>`)}
  <rect y="255" width="400" height="45" fill="#1d1f26"/>`;

export const HYDRANT = `
  <rect width="400" height="300" fill="url(#bricks)"/>
  <rect y="215" width="400" height="85" fill="#484c55"/>
  <ellipse cx="190" cy="262" rx="130" ry="17" fill="#6d8aa3"/>
  <path d="M215 165C300 160 250 270 410 262" fill="none" stroke="#e4c85c" stroke-width="18"/>
  <rect x="118" y="150" width="104" height="30" rx="5" fill="#b7bcc4"/>
  <path d="M140 250V110a30 34 0 0 1 60 0V250Z" fill="#cf2f27"/>
  <path d="M134 116H206M130 252H210M170 70V76" stroke="#9c1f1a" stroke-width="13" stroke-linecap="round"/>
  <circle cx="170" cy="165" r="16" fill="#9c1f1a"/>`;

export const GAS_VALVE = `
  <rect width="400" height="300" fill="url(#bricks)"/>
  <rect y="190" width="400" height="46" fill="#dcae22"/>
  <rect y="197" width="400" height="7" fill="#f4d96b"/>
  <path d="M146 174V252M254 174V252M200 130V190" stroke="#8c939e" stroke-width="16"/>
  <rect x="154" y="182" width="92" height="62" rx="10" fill="#626a76"/>
  <g fill="none" stroke="#cf2f27" stroke-width="11">
    <circle cx="200" cy="118" r="58"/><path d="M200 60V176M150 89L250 147M150 147L250 89"/>
  </g>
  <circle cx="200" cy="118" r="13" fill="#b7bcc4"/>`;

export async function renderJpeg(picture: string): Promise<ArrayBuffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
    <defs>${DEFINITIONS}</defs>${picture}<rect width="400" height="300" fill="url(#vignette)"/>
  </svg>`;
  const bytes = await sharp(Buffer.from(svg))
    .resize(MAX_PHOTO_SIDE_PIXELS)
    .jpeg({ quality: PHOTO_QUALITY_PERCENT })
    .toBuffer();
  return Uint8Array.from(bytes).buffer;
}
