declare module "magvar" {
  /** The World Magnetic Model's declination today, in degrees, positive to the east. */
  export function magvar(latitude: number, longitude: number): number;
}
