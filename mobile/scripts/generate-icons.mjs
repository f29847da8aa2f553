// Derives every icon in assets/ from assets/mark.svg.
import sharp from 'sharp';

const OPAQUE_BACKGROUND = '#111214';
const TRANSPARENT_BACKGROUND = '#00000000';

const ICONS = [
  { fileName: 'icon.png', size: 1024, markSize: 700, background: OPAQUE_BACKGROUND },
  { fileName: 'favicon.png', size: 96, markSize: 80, background: OPAQUE_BACKGROUND },
  { fileName: 'adaptive-icon.png', size: 1024, markSize: 480, background: TRANSPARENT_BACKGROUND },
  { fileName: 'notification-icon.png', size: 96, markSize: 88, background: TRANSPARENT_BACKGROUND },
  { fileName: 'mark.png', size: 480, markSize: 480, background: TRANSPARENT_BACKGROUND },
];

for (const { fileName, size, markSize, background } of ICONS) {
  const mark = await sharp('assets/mark.svg').resize(markSize).toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .toFile(`assets/${fileName}`);
}

// Android tints a themed icon, and uses only its alpha channel.
await sharp('assets/adaptive-icon.png').linear(0, 255).toFile('assets/monochrome-icon.png');
