/**
 * Writes the icons, launch images and colors of the native projects, from
 * nativeAssets/drawing.js and src/theme.
 *
 * Usage: npm run generate:icons
 */
const fs = require('node:fs');
const path = require('node:path');
const { darkColors, lightColors } = require('../src/theme/colors');
const {
  background,
  circularMask,
  foreground,
} = require('./nativeAssets/drawing');
const {
  formatCatalogContents,
  formatColorResources,
  formatColorSet,
  formatVectorDrawable,
  renderPng,
} = require('./nativeAssets/formats');

const APP_RESOURCES = 'android/app/src/main/res';
const WIDGET_RESOURCES = 'modules/shelf-widget/android/src/main/res';
const APP_CATALOG = 'ios/LittleShelf/Images.xcassets';
const WIDGET_CATALOG = 'ios/LittleShelfWidget/Images.xcassets';
const LAUNCHER_PIXEL_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const silhouette = foreground.map(shape => ({ ...shape, fill: '#FFFFFF' }));
const squareIcon = { shapes: [...background, ...foreground], viewportSize: 72 };
const roundIcon = { ...squareIcon, mask: circularMask };

const getAppColors = colors => ({
  AppBackground: colors.background,
  AppPrimary: colors.primary,
});
const getWidgetColors = colors => ({
  WidgetBackground: colors.areas.practical.tint,
  WidgetCaption: colors.areas.practical.text,
  WidgetText: colors.text,
});

function writeFile(relativePath, content) {
  const filePath = path.join(__dirname, '..', relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

function writeColors(resourceDirectory, catalog, getColors) {
  const [light, dark] = [lightColors, darkColors].map(getColors);
  writeFile(
    `${resourceDirectory}/values/colors.xml`,
    formatColorResources(light),
  );
  writeFile(
    `${resourceDirectory}/values-night/colors.xml`,
    formatColorResources(dark),
  );
  for (const name of Object.keys(light)) {
    writeFile(
      `${catalog}/${name}.colorset/Contents.json`,
      formatColorSet(light[name], dark[name]),
    );
  }
}

async function writeAndroidImages() {
  const layers = { background, foreground, monochrome: silhouette };
  for (const [name, shapes] of Object.entries(layers)) {
    writeFile(
      `${APP_RESOURCES}/drawable/ic_launcher_${name}.xml`,
      formatVectorDrawable({ shapes, viewportSize: 108 }, 108),
    );
  }
  writeFile(
    `${APP_RESOURCES}/drawable/ic_notification.xml`,
    formatVectorDrawable({ shapes: silhouette, viewportSize: 54 }, 24),
  );
  writeFile(
    `${APP_RESOURCES}/drawable/logo.xml`,
    formatVectorDrawable(roundIcon, 160),
  );
  writeFile(
    `${WIDGET_RESOURCES}/drawable/shelf_widget_logo.xml`,
    formatVectorDrawable(roundIcon, 52),
  );
  // Android 7 has no adaptive icons.
  for (const [density, pixelSize] of Object.entries(LAUNCHER_PIXEL_SIZES)) {
    writeFile(
      `${APP_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      await renderPng(roundIcon, pixelSize).toBuffer(),
    );
  }
}

async function writeLogoImageSet(catalog, pointSize) {
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    writeFile(
      `${catalog}/Logo.imageset/${filename}`,
      await renderPng(roundIcon, pointSize * scale).toBuffer(),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeFile(
    `${catalog}/Logo.imageset/Contents.json`,
    formatCatalogContents({ images }),
  );
}

async function writeIosImages() {
  const iconSet = `${APP_CATALOG}/AppIcon.appiconset`;
  const slot = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  // The App Store rejects a default icon with an alpha channel. iOS draws the dark icon's background.
  writeFile(
    `${iconSet}/icon.png`,
    await renderPng(squareIcon, 1024).removeAlpha().toBuffer(),
  );
  writeFile(
    `${iconSet}/icon-dark.png`,
    await renderPng({ ...squareIcon, shapes: foreground }, 1024).toBuffer(),
  );
  writeFile(
    `${iconSet}/Contents.json`,
    formatCatalogContents({
      images: [
        { ...slot, filename: 'icon.png' },
        {
          ...slot,
          filename: 'icon-dark.png',
          appearances: [{ appearance: 'luminosity', value: 'dark' }],
        },
      ],
    }),
  );
  writeFile(`${APP_CATALOG}/Contents.json`, formatCatalogContents());
  writeFile(`${WIDGET_CATALOG}/Contents.json`, formatCatalogContents());
  await writeLogoImageSet(APP_CATALOG, 160);
  await writeLogoImageSet(WIDGET_CATALOG, 104);
}

writeColors(APP_RESOURCES, APP_CATALOG, getAppColors);
writeColors(WIDGET_RESOURCES, WIDGET_CATALOG, getWidgetColors);
writeAndroidImages();
writeIosImages();
