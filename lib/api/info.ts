import type { ServiceInfo } from '../domain/service-info';
import { request } from './client';

export function fetchServiceInfo(): Promise<ServiceInfo> {
  return request({ url: '/info' });
}
