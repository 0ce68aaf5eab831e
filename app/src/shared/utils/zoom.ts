export interface Point {
  x: number;
  y: number;
}
export interface Size {
  width: number;
  height: number;
}

/** The picture's scale, and how far its centre is from the frame's. */
export interface Zoom extends Point {
  scale: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
const LARGEST_SCALE = 8;

const within = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export function fitted(picture: Size, frame: Size): Size {
  const scale = Math.min(
    frame.width / picture.width,
    frame.height / picture.height,
  );
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Scales by `factor`, and carries what lay under `from` to `to`. Both count from the frame's centre. */
export function moved(
  zoom: Zoom,
  factor: number,
  from: Point,
  to: Point,
): Zoom {
  const scale = within(zoom.scale * factor, 1, LARGEST_SCALE);
  const growth = scale / zoom.scale;
  return {
    scale,
    x: to.x - (from.x - zoom.x) * growth,
    y: to.y - (from.y - zoom.y) * growth,
  };
}

/** Leaves no gap between the picture and a side of the frame that it could reach. */
export function keptInFrame(
  { scale, x, y }: Zoom,
  picture: Size,
  frame: Size,
): Zoom {
  const across = Math.max(0, picture.width * scale - frame.width) / 2;
  const down = Math.max(0, picture.height * scale - frame.height) / 2;
  return { scale, x: within(x, -across, across), y: within(y, -down, down) };
}

/** How far a touch, counted from the frame's centre, is from a place that runs from 0 to 1 on the picture. */
export const distanceTo = (
  place: Point,
  touch: Point,
  zoom: Zoom,
  picture: Size,
) =>
  Math.hypot(
    zoom.x + (place.x - 0.5) * picture.width * zoom.scale - touch.x,
    zoom.y + (place.y - 0.5) * picture.height * zoom.scale - touch.y,
  );
