// Draws the icons of the web app and both phone projects from one shape. Run it after changing the shape.
import { readFileSync, writeFileSync } from 'node:fs';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { PNG } from 'pngjs';
import { inRoot } from './lib/project.mjs';

const TEAL = '#008080';
/** A calendar leaf with a star cut out, on a grid of 24. */
const SHAPE = JSON.parse(
  readFileSync(inRoot('app/src/assets/mark.json'), 'utf8'),
).path;

/** `margin` is the room round the shape, in the grid's units. */
function svg(pixels, margin) {
  const side = 24 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}"><path fill="#FFFFFF" fill-rule="evenodd" d="${SHAPE}"/></svg>\n`;
}

/** Without an alpha channel, which the App Store refuses. The margin suits a maskable icon. */
function png(side) {
  const { pixels } = new Resvg(svg(side, 7), { background: TEAL }).render();
  const image = { width: side, height: side, data: Buffer.from(pixels) };
  return PNG.sync.write(image, { colorType: 2 });
}

const vectorDrawable = (
  dp,
  margin,
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${24 + 2 * margin}"
    android:viewportHeight="${24 + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${SHAPE}" />
    </group>
</vector>
`;

await initWasm(
  readFileSync(inRoot('node_modules/@resvg/resvg-wasm/index_bg.wasm')),
);

const ANDROID = 'app/android/app/src/main/res/drawable';
const IOS = 'app/ios/ConferenceCongress/Images.xcassets';
Object.entries({
  'app/public/icon-192.png': png(192),
  'app/public/icon-512.png': png(512),
  [`${IOS}/AppIcon.appiconset/icon-1024.png`]: png(1024),
  [`${IOS}/LaunchIcon.imageset/launch-icon.svg`]: svg(96, 0),
  [`${ANDROID}/ic_launcher_foreground.xml`]: vectorDrawable(108, 15),
  [`${ANDROID}/ic_notification.xml`]: vectorDrawable(24, 0),
}).forEach(([path, content]) => writeFileSync(inRoot(path), content));
