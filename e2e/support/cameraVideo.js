const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const QRCode = require('qrcode');

const { launchOptions } = require('./browser');

const VIDEO_DIRECTORY = path.join(__dirname, '../../output/videos');
const WIDTH = 640;
const HEIGHT = 480;
const QR_MODULE_SIZE = 12;
const LUMA = { black: 16, white: 235 };

/** Writes a one-frame Y4M video and returns the launch options that make it Chromium's camera. */
function createCameraLaunchOptions(name, getLuma, [blueChroma, redChroma] = [128, 128]) {
  const pixelCount = WIDTH * HEIGHT;
  const videoPath = path.join(VIDEO_DIRECTORY, `${name}.y4m`);
  mkdirSync(VIDEO_DIRECTORY, { recursive: true });
  writeFileSync(
    videoPath,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
      Uint8Array.from({ length: pixelCount }, (_, index) => getLuma(index % WIDTH, Math.floor(index / WIDTH))),
      Buffer.alloc(pixelCount / 4, blueChroma),
      Buffer.alloc(pixelCount / 4, redChroma),
    ]),
  );
  return { ...launchOptions, args: [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`] };
}

/** Returns launch options for a camera that sees the QR code of `token`. */
function createQrCamera(token) {
  const { modules } = QRCode.create(token);
  const getModuleIndex = (position, length) => Math.floor((position - length / 2) / QR_MODULE_SIZE + modules.size / 2);

  return createCameraLaunchOptions('qr', (x, y) => {
    const indexes = [getModuleIndex(y, HEIGHT), getModuleIndex(x, WIDTH)];
    const isInsideCode = indexes.every((index) => index >= 0 && index < modules.size);
    return isInsideCode && modules.get(...indexes) ? LUMA.black : LUMA.white;
  });
}

/** Returns launch options for a camera that sees a dark blue gradient instead of Chromium's green test pattern. */
function createDarkCamera() {
  const getLuma = (x, y) => Math.max(62 - Math.hypot(x - WIDTH / 3, y - HEIGHT / 4) / 12, 32);
  return createCameraLaunchOptions('dark', getLuma, [137, 123]);
}

module.exports = { createDarkCamera, createQrCamera };
