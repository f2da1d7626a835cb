import { delegateClick } from './dom.js';

const IMAGE_WIDTH = 1080;
const IMAGE_HEIGHT = 1500;
const TEXT_MARGIN = 64;
// A multiple of the 29 modules of a code with its quiet zone, so that each module has sharp edges.
const QR_SIZE = 783;
const QR_TOP = 310;
const QR_CORNER_RADIUS = 48;

function getThemeColor(name) {
  return getComputedStyle(document.body).getPropertyValue(`--color-${name}`);
}

function getText(selector) {
  return document.querySelector(selector).innerText;
}

function drawText(context, text, { baseline, size, color = 'text' }) {
  context.font = `700 ${size}px Inter, sans-serif`;
  context.fillStyle = getThemeColor(color);
  context.textAlign = 'center';
  context.fillText(text, IMAGE_WIDTH / 2, baseline, IMAGE_WIDTH - 2 * TEXT_MARGIN);
}

function drawQrCode(context, svg) {
  context.translate((IMAGE_WIDTH - QR_SIZE) / 2, QR_TOP);
  context.fillStyle = 'white';
  context.roundRect(0, 0, QR_SIZE, QR_SIZE, QR_CORNER_RADIUS);
  context.fill();
  const moduleSize = QR_SIZE / svg.viewBox.baseVal.width;
  context.scale(moduleSize, moduleSize);
  context.stroke(new Path2D(svg.querySelector('path').getAttribute('d')));
  context.resetTransform();
}

function drawPass({ unit, window: validityWindow }) {
  const canvas = Object.assign(document.createElement('canvas'), { width: IMAGE_WIDTH, height: IMAGE_HEIGHT });
  const context = canvas.getContext('2d');
  context.fillStyle = getThemeColor('page');
  context.fillRect(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT);
  drawText(context, getText('#pass-caption'), { baseline: 130, size: 36, color: 'access' });
  drawText(context, getText('h1'), { baseline: 235, size: 80 });
  drawQrCode(context, document.querySelector('.qr-code'));
  drawText(context, getText('.token'), { baseline: 1190, size: 54 });
  drawText(context, unit, { baseline: 1320, size: 44 });
  drawText(context, validityWindow, { baseline: 1390, size: 38, color: 'text-secondary' });
  return canvas;
}

delegateClick('#save-button', (button) => {
  drawPass(button.dataset).toBlob((blob) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = button.dataset.fileName;
    link.click();
  });
});
