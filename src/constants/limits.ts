export interface NumberRange {
  min: number;
  max: number;
}

export const CAPTURE_FPS_RANGE: NumberRange = { min: 10, max: 60 };
export const STREAM_FPS_RANGE: NumberRange = { min: 5, max: 60 };
/** Strength of the stabilizer and of smoothing. */
export const PERCENT_RANGE: NumberRange = { min: 0, max: 100 };
/** Scene units per metre. */
export const POSITION_SCALE_RANGE: NumberRange = { min: 0.01, max: 1000 };
export const FOCAL_MM_RANGE: NumberRange = { min: 8, max: 300 };
export const TILT_OFFSET_DEGREES_RANGE: NumberRange = { min: -60, max: 60 };
export const PORT_RANGE: NumberRange = { min: 1, max: 65535 };

export const MAX_HOST_NAME_LENGTH = 40;
export const MAX_TAKE_NAME_LENGTH = 60;
