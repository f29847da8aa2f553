import sharp from 'sharp';
import type { Staff } from '../../src/common/access/session.js';
import { MediaService } from '../../src/common/media/media.service.js';
import { JobPhotosService } from '../../src/job-content/photos/job-photos.service.js';
import type { DevApp } from '../create-dev-app.js';

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

const PHOTOS = [
  {
    caption: 'Fuel level at check-in',
    isShared: false,
    shapes: `<circle r="350" fill="#08090a" stroke="url(#steel)" stroke-width="24"/>
      ${repeatShape(17, (index) => `<path d="M0-310v${index % 4 ? 30 : 64}" stroke="${index < 2 ? '#e5483d' : '#eee'}" stroke-width="10" transform="rotate(${index * 15 - 120})"/>`)}
      <path d="M-14 40 0-270 14 40z" fill="#ff8c00" transform="rotate(-35)"/>
      <circle r="48" fill="url(#steel)"/>`,
  },
  {
    caption: 'Your pad (top) beside a new one',
    isShared: true,
    shapes: repeatShape(2, (index) => {
      const thickness = index ? 130 : 22;
      return `<g transform="rotate(-6) translate(0 ${index * 360 - 170})">
        <rect x="-350" y="${-thickness}" width="700" height="${thickness + 10}" rx="14" fill="${index ? '#8d8478' : '#9a5b32'}"/>
        <rect x="-8" y="${-thickness}" width="16" height="${thickness - 18}" fill="#26282b"/>
        <rect x="-430" width="860" height="56" rx="16" fill="url(#steel)"/></g>`;
    }),
  },
  {
    caption: 'Front left disc, lightly scored',
    isShared: true,
    shapes: `<circle r="370" fill="url(#steel)" stroke="#7a4a2b" stroke-width="18"/>
      ${repeatShape(14, (index) => `<circle r="${200 + index * 12}" fill="none" stroke="#333" stroke-opacity=".3" stroke-width="${1 + (index % 3)}"/>`)}
      <circle r="175" fill="#54504c" stroke="#7a4a2b" stroke-width="14"/><circle r="56" fill="#17181a"/>
      ${repeatShape(5, (index) => `<circle cy="-115" r="20" fill="url(#steel)" transform="rotate(${index * 72})"/>`)}
      <path d="M265-190a326 326 0 0 1 40 305" fill="none" stroke="#a5281f" stroke-width="170" stroke-linecap="round"/>`,
  },
];

function renderPhoto(shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-600 -450 1200 900">
    <radialGradient id="light"><stop stop-color="#4b4f55"/><stop offset="1" stop-color="#1c1e21"/></radialGradient>
    <linearGradient id="steel" y2="1"><stop stop-color="#e3e6e9"/><stop offset=".55" stop-color="#858b92"/><stop offset="1" stop-color="#c0c5ca"/></linearGradient>
    <rect x="-600" y="-450" width="1200" height="900" fill="url(#light)"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function seedPhotos({ app }: DevApp, advisor: Staff, jobId: string): Promise<void> {
  for (const { shapes, ...details } of PHOTOS) {
    const media = await app
      .get(MediaService)
      .uploadImage(advisor.userId, await renderPhoto(shapes));
    await app.get(JobPhotosService).addPhoto(advisor, jobId, { ...details, mediaId: media.id });
  }
}
