import { z } from 'zod';
import type { DatabaseClient } from '../database/database-client.js';
import { latitudeTextSchema, longitudeTextSchema } from './geocoding.schemas.js';
import { deletePostcodes, insertLocalities } from './localities.repository.js';
import type { Locality } from './locality.js';

/** Column indexes of the GeoNames postal code format. */
const COLUMN = { countryCode: 0, postcode: 1, town: 2, region: 3, lat: 9, lng: 10 };

const rowSchema = z.object({
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  postcode: z.string().min(1),
  town: z.string().min(1),
  region: z.string().transform((region) => region || null),
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
});

/** Returns no locality for a blank line or a row with blank coordinates. */
function parseLine(line: string, lineIndex: number): Locality[] {
  const cells = line.split('\t').map((cell) => cell.trim());
  if (line.trim() === '' || cells[COLUMN.lat] === '') {
    return [];
  }
  const result = rowSchema.safeParse(
    Object.fromEntries(Object.entries(COLUMN).map(([name, index]) => [name, cells[index]])),
  );
  if (!result.success) {
    const columnNames = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`Line ${lineIndex + 1} is not a GeoNames postal row: invalid ${columnNames}`);
  }
  return [{ ...result.data, timeZone: null, population: 0 }];
}

/** Stores the rows of `fileText` in place of those with the same postcodes. Returns the row count. */
export async function loadPostalFile(client: DatabaseClient, fileText: string): Promise<number> {
  const localities = fileText.split('\n').flatMap(parseLine);
  await deletePostcodes(client, localities);
  await insertLocalities(client, localities);
  return localities.length;
}
