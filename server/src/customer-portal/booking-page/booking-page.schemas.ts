import { z } from 'zod';

export const bookingPageSchema = z.object({ url: z.string() }).meta({ id: 'BookingPage' });
export type BookingPage = z.output<typeof bookingPageSchema>;
