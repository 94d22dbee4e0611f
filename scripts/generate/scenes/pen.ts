/** A scene is 200 by 160, which is about its size in millimetres. A figure is drawn 72 square. */
export const SCENE = { width: 200, height: 160, stroke: 0.75 };
const FIGURE = 72;

/** Later paths lie over earlier ones. A closed path hides what is behind it. */
export function paths(...outlines: string[]): string {
  return outlines.map((d) => `<path d="${d}" fill="${/z$/i.test(d) ? '#fff' : 'none'}"/>`).join('');
}

export function ring(x: number, y: number, across: number, down = across): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="#fff"/>`;
}

export function box(x: number, y: number, width: number, height: number, corner = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="#fff"/>`;
}

export function dot(x: number, y: number, radius = 0.9): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" stroke="none"/>`;
}

/** Two eyes and a smile, about the point between the eyes. */
export function face(x: number, y: number): string {
  return dot(x - 3, y) + dot(x + 3, y) + paths(`M${x - 2.5} ${y + 3}q2.5 2.6 5 0`);
}

export function times(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function star(x: number, y: number, radius: number): string {
  const corners = times(10, (corner) => {
    const [reach, angle] = [corner % 2 ? radius / 2 : radius, (corner * Math.PI) / 5];
    return ` ${(x + reach * Math.sin(angle)).toFixed(1)} ${(y - reach * Math.cos(angle)).toFixed(1)}`;
  });
  return paths(`M${corners}z`);
}

/** Where a figure's centre goes. A negative size makes it face the other way. */
export type Spot = [x: number, y: number, size: number, degrees?: number];

/** The line stays as thin however large the figure is drawn. */
export function placed(figure: string, ...[x, y, size, degrees = 0]: Spot): string {
  const scale = Math.abs(size) / FIGURE;
  const stretch = `${(size / FIGURE).toFixed(3)} ${scale.toFixed(3)}`;
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${stretch}) translate(-36 -36)`;
  return `<g transform="${transform}" stroke-width="${(SCENE.stroke / scale).toFixed(2)}">${figure}</g>`;
}
