/** Metres from the centre of the base at ground level, y up. */
export type Point = readonly [x_m: number, y_m: number];

export type Shape =
  | { kind: 'polyline' | 'polygon'; points: readonly Point[] }
  | { kind: 'circle'; centre: Point; radius_m: number };

export interface DrawingLayers {
  /** Faint fill, no stroke: the space that a frame or guardrail encloses. */
  envelopes: readonly Shape[];
  /** Stronger fill, no stroke: decks, bodywork and tyres. */
  solids: readonly Shape[];
  /** Thin stroke: rungs, braces and fittings. */
  details: readonly Shape[];
  /** Full stroke: load-bearing members. */
  structure: readonly Shape[];
}

export type DrawingPart = Partial<DrawingLayers>;

/** Output of an equipment family's builder. */
export interface Assembly {
  parts: readonly DrawingPart[];
  /** null for a ladder, which has no platform. */
  platformHeight_m: number | null;
}

/** Extent of every shape, including stabilisers and outreach. `left_m` is negative. */
export interface DrawingBounds {
  left_m: number;
  right_m: number;
  top_m: number;
}

export interface EquipmentDrawing {
  layers: DrawingLayers;
  bounds: DrawingBounds;
  /** `footprint_m.d`, or the standoff of a ladder, whose wall is at x = `baseLength_m` / 2. */
  baseLength_m: number;
  /** The requested height, clamped to `minHeight_m`..`maxHeight_m`. */
  workingHeight_m: number;
  /** null for a ladder, which has no platform. */
  platformHeight_m: number | null;
}

/** Maps metres (y up) to pixels (y down). The origin is the pixel position of (0, 0). */
export interface Projection {
  pxPerMetre: number;
  originX: number;
  originY: number;
}
