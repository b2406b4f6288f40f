import {confirmBooking, listClinicBookings} from '../../src/api/generated';
import type {ClinicAccount} from './clinicAccount';

const POLL_INTERVAL_MS = 3000;
const CONFIRMATION_DELAY_MS = 4000;

async function confirmRequests({client}: ClinicAccount): Promise<void> {
  const {data} = await listClinicBookings({
    client,
    query: {status: 'requested'},
  });
  for (const booking of data.items) {
    if (Date.now() - Date.parse(booking.createdAt) > CONFIRMATION_DELAY_MS) {
      await confirmBooking({client, path: {id: booking.id}});
    }
  }
}

export function confirmRequestsPeriodically(clinic: ClinicAccount): void {
  setInterval(() => {
    confirmRequests(clinic).catch((error: Error) =>
      console.warn(
        `Clinic ${clinic.clinicId} could not confirm requests: ${error.message}`,
      ),
    );
  }, POLL_INTERVAL_MS);
}
