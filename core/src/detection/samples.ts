/** One reading of the GPS receiver or the temperature sensor. Null means that it gave no value. */
export interface TrackSample {
  /** Seconds since the start of the session. */
  timeS: number;
  lat: number | null;
  lon: number | null;
  /** The receiver's own (Doppler) speed. A negative value is treated as null. */
  speedMps: number | null;
  /** Horizontal accuracy radius. A negative value marks the position as invalid. */
  accuracyM: number | null;
  waterTempC?: number | null;
}

/** One reading of the wrist accelerometer, gravity included. */
export interface MotionSample {
  /** Seconds since the start of the session. */
  timeS: number;
  xMps2: number;
  yMps2: number;
  zMps2: number;
}
