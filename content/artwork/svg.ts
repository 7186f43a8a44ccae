import { readFileSync } from 'node:fs';

import { memoize } from 'es-toolkit';

/** Returns the children of the root element of the SVG file at relativePath in this directory. */
export const readSvgContent = memoize((relativePath: string): string =>
  readFileSync(new URL(relativePath, import.meta.url), 'utf8').replace(/<\/?svg[^>]*>/g, ''),
);

export function createSvgDocument(
  size: { width: number; height: number },
  viewBox: string,
  content: string,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="${viewBox}">${content}</svg>`;
}

export function applyTransform(transform: string, content: string): string {
  return `<g transform="${transform}">${content}</g>`;
}

export function drawStroke(pathData: string, color: string, width = 3): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawShape(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}
