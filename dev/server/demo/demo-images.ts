import sharp from 'sharp';
import { pickItem } from './demo-marketplace.ts';

const LOGO_COLORS = ['#0B5CAD', '#C8401E', '#1F7A4D', '#B97400', '#4A3F9E', '#0E7C86', '#37474F'];
const LOGO_PATHS = [
  'M28 28h44v11H56v22h16v11H28V61h16V39H28z',
  'M26 30h22a24 24 0 0 1 24 24v20H57V54a9 9 0 0 0-9-9H26z',
  'M50 22l24 14v28L50 78 26 64V36zm0 17a11 11 0 1 0 0 22 11 11 0 0 0 0-22z',
  'M56 20L30 55h17l-4 25 27-36H53z',
  'M50 24l29 26h-9v25H57V58H43v17H30V50h-9z',
];

export function drawDemoLogo(index: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${pickItem(LOGO_COLORS, index)}"/>
    <path d="${pickItem(LOGO_PATHS, index)}" fill="white" fill-rule="evenodd"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function drawDemoCertificate(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="630" height="891" viewBox="0 0 210 297">
    <rect width="210" height="297" fill="#FBF7EC"/>
    <rect x="10" y="10" width="190" height="277" fill="none" stroke="#1F7A4D" stroke-width="4"/>
    <path d="M50 72h110" stroke="#14365C" stroke-width="12"/>
    <path d="M36 108h138M36 126h138M36 144h110M36 162h124M36 224h60" stroke="#9AA3AD" stroke-width="5"/>
    <circle cx="150" cy="210" r="22" fill="none" stroke="#AE2219" stroke-width="5"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
