import { randomUUID } from 'node:crypto';
import { createJpeg } from './factories.js';

export function submitReport(server, { carer, booking }, overrides = {}) {
  return server
    .request(carer)
    .put(`/jobs/${booking.id}/report`)
    .send({ mood: 'calm', ...overrides });
}

export function getVisitReport(server, { relative, booking }) {
  return server.request(relative).get(`/bookings/${booking.id}/report`);
}

export async function uploadAppointmentCard(server, { carer, booking }) {
  return server
    .request(carer)
    .put(`/jobs/${booking.id}/appointment-card`)
    .attach('file', await createJpeg(), 'card.jpg');
}

export function reportIncident(server, { carer, booking }, overrides = {}) {
  return server
    .request(carer)
    .post(`/jobs/${booking.id}/incidents`)
    .send({ id: randomUUID(), kind: 'fall', note: 'Slipped in the bathroom', ...overrides });
}
