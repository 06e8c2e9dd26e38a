// Renders the launcher and launch-screen images from app-icon.svg.
// Usage: npx tsx dev/icons/generateIcons.ts
import { chromium } from '@playwright/test';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

interface IconFile {
  path: string;
  sizePixels: number;
  svg: string;
  isOpaque?: boolean;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LAYER_SIZE_DP = 108;
const IOS_ASSETS = 'ios/BackyardHenRecord/Images.xcassets';
const IOS_LAUNCH_ICON_SIZE_POINTS = 160;

const ICON = readFileSync('dev/icons/app-icon.svg', 'utf8');

/** Shrinks `content` so that the egg fits the 66 dp safe zone of an adaptive icon. */
function createAdaptiveLayer(content: string): string {
  return `<svg viewBox="0 0 100 100">
    <style>#background { display: none }</style>
    <svg x="17" y="17" width="66" height="66">${content}</svg>
  </svg>`;
}

// Android tints the monochrome layer by its alpha channel, so the hen is cut out of the egg.
const MONOCHROME_ICON = `
  <style>
    #egg, #hen #eye { fill: white }
    #hen [fill]:not([fill="none"]) { fill: black }
    #hen [stroke] { stroke: black }
    #wing { stroke: white; stroke-width: 4; stroke-linejoin: round }
    #shadow, #pupil, #highlight { display: none }
  </style>
  <mask id="cutout">${ICON}</mask>
  <rect width="100%" height="100%" mask="url(#cutout)" />`;

const ROUND_ICON = `<style>#background { rx: 50% }</style>${ICON}`;

const ICON_FILES: IconFile[] = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
    svg: ICON,
    // App Store Connect rejects an icon with an alpha channel.
    isOpaque: true,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sizePixels: IOS_LAUNCH_ICON_SIZE_POINTS * scale,
    svg: ROUND_ICON,
  })),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    Object.entries({ foreground: ICON, monochrome: MONOCHROME_ICON }).map(
      ([layer, content]) => ({
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_${layer}.png`,
        sizePixels: ANDROID_LAYER_SIZE_DP * scale,
        svg: createAdaptiveLayer(content),
      }),
    ),
  ),
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: execSync('command -v chromium').toString().trim(),
  });
  const page = await browser.newPage();
  for (const { path, sizePixels, svg, isOpaque } of ICON_FILES) {
    await page.setViewportSize({ width: sizePixels, height: sizePixels });
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path, omitBackground: !isOpaque });
    console.log(path);
  }
  await browser.close();
}

generateIcons();
