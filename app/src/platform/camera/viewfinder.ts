interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A camera sees more than its view shows. A code is in the view when its middle is; its corners are in the view's points. */
export function isInView(corners: readonly Point[], {width, height}: Size): boolean {
  const middle = (axis: keyof Point) => corners.reduce((total, corner) => total + corner[axis], 0) / corners.length;
  const [x, y] = [middle('x'), middle('y')];
  return x >= 0 && x < width && y >= 0 && y < height;
}

/** Where a point of the picture is drawn, when the picture is centred and covers the view. */
export function toViewPoint({x, y}: Point, picture: Size, view: Size): Point {
  const scale = Math.max(view.width / picture.width, view.height / picture.height);
  return {
    x: (x - picture.width / 2) * scale + view.width / 2,
    y: (y - picture.height / 2) * scale + view.height / 2,
  };
}
