export interface Extent {
  width: number;
  height: number;
}

/** The largest extent of `aspect` that fits inside `bounds`. */
export function fitAspect(bounds: Extent, aspect: number): Extent {
  const width = Math.min(bounds.width, bounds.height * aspect);
  return { width, height: width / aspect };
}
