import { CATERING_SERVICES } from './catering';
import { PERFORMANCE_SERVICES } from './performance';
import type { Service } from './service';
import { SITE_SERVICES } from './site';
import { SUPPORT_SERVICES } from './support';

const ALL_SERVICES = {
  ...CATERING_SERVICES,
  ...PERFORMANCE_SERVICES,
  ...SITE_SERVICES,
  ...SUPPORT_SERVICES,
};

export type ServiceId = keyof typeof ALL_SERVICES;

export const SERVICES: Record<ServiceId, Service> = ALL_SERVICES;
export const SERVICE_IDS = Object.keys(SERVICES) as ServiceId[];

/** Returns undefined for the `serviceId` of a need that the user added. */
export const findService = (serviceId: string | null): Service | undefined =>
  serviceId && Object.hasOwn(SERVICES, serviceId) ? SERVICES[serviceId as ServiceId] : undefined;
