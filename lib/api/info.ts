import type { TicketChoices } from '../domain/journey/travellers';
import type { ServiceInfo } from '../domain/service-info';
import { request } from './client';

export function fetchServiceInfo(): Promise<ServiceInfo> {
  return request({ url: '/info' });
}

export function fetchTicketChoices(): Promise<TicketChoices> {
  return request({ url: '/fares/ticket-choices' });
}
