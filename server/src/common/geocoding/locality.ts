export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  region: string | null;
}

export interface Locality extends Position {
  town: string;
  /** Local and former names. They are stored as search keys only. */
  alternateNames?: string[];
  postcode: string | null;
  regionAlias?: string | null;
  countryCode: string;
  timeZone: string | null;
  population: number;
}
