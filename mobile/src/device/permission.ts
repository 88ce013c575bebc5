import { PermissionStatus, type PermissionResponse } from 'expo';
import type { Permission } from './device';

export function toPermission({ granted, status }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return status === PermissionStatus.UNDETERMINED ? 'unasked' : 'refused';
}
