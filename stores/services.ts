import { requireDefined } from '@/domain/assertions';
import type { Services } from '@/services';

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  return requireDefined(currentServices, 'the services that setServices receives');
}

export function createId(): string {
  return getServices().createId();
}
