// Draws mark.svg into both native projects. Run it from the project's root.
import {readFileSync, writeFileSync} from 'node:fs';
import {launchChromium} from '../dev/launchChromium.js';

const MARK = readFileSync('assets/mark.svg', 'utf8');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Sfiora/Images.xcassets';
const GRAPHITE = '#23292E';

const LEGACY_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const VECTOR_ATTRIBUTES = {
  id: 'name',
  d: 'pathData',
  fill: 'fillColor',
  'fill-rule': 'fillType',
  stroke: 'strokeColor',
  'stroke-width': 'strokeWidth',
  'stroke-linecap': 'strokeLineCap',
  'stroke-linejoin': 'strokeLineJoin',
};
const VECTOR_VALUES = {none: '#00000000', evenodd: 'evenOdd'};

function toVectorPath(svgPath) {
  const attributes = [...svgPath.matchAll(/([\w-]+)="(.*?)"/g)].map(
    ([, name, value]) =>
      `android:${VECTOR_ATTRIBUTES[name]}="${VECTOR_VALUES[value] ?? value}"`,
  );
  return `    <path\n        ${attributes.join('\n        ')} />`;
}

function writeVector(name, svgPaths) {
  writeFileSync(
    `${ANDROID}/drawable/${name}.xml`,
    `<!-- Made from assets/mark.svg by assets/make-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
${svgPaths.map(toVectorPath).join('\n')}
</vector>
`,
  );
}

async function writePng(page, path, size, style) {
  // Like a launcher, show the middle 72 of the grid's 108.
  const cropped = MARK.replace('0 0 108 108', '18 18 72 72');
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<style>body {margin: 0} svg {display: block; ${style}}</style>${cropped}`,
  );
  await page.screenshot({path, omitBackground: true});
}

async function main() {
  const paths = MARK.match(/<path .*?\/>/gs);
  writeVector('mark', paths);
  // A themed icon has one colour, in which the window would hide the readout.
  writeVector(
    'mark_monochrome',
    paths.filter(path => !path.includes('id="window"')),
  );

  const browser = await launchChromium();
  const page = await browser.newPage();
  const square = `background: ${GRAPHITE};`;
  const rounded = `${square} border-radius: 12%; scale: 0.84;`;
  const round = `${square} border-radius: 50%; scale: 0.92;`;

  for (const [density, size] of Object.entries(LEGACY_SIZES)) {
    const folder = `${ANDROID}/mipmap-${density}`;
    await writePng(page, `${folder}/ic_launcher.png`, size, rounded);
    await writePng(page, `${folder}/ic_launcher_round.png`, size, round);
  }
  await writePng(page, `${IOS}/AppIcon.appiconset/AppIcon.png`, 1024, square);
  await writePng(page, `${IOS}/Mark.imageset/Mark@2x.png`, 384, '');
  await writePng(page, `${IOS}/Mark.imageset/Mark@3x.png`, 576, '');
  await browser.close();
}

main();
