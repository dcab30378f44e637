import type { Href } from 'expo-router';

import type { MethodId } from '@/domain/catalogue-types';

export interface JobMethodParams {
  jobId: string;
  methodId: MethodId;
}

/** Every destination, so that features link to each other without importing each other. */
export const ROUTES = {
  setDown: '/',
  ground: '/ground',
  tags: '/tags',
  newJob: '/job-setup',
  equipmentList: '/equipment',
  inspector: '/inspector',
  backup: '/backup',
  about: '/about',
} as const satisfies Record<string, Href>;

export function getEditJobRoute(jobId: string): Href {
  return { pathname: '/job-setup', params: { jobId } };
}

/** Method Detail, for the active job. */
export function getMethodRoute(methodId: MethodId): Href {
  return { pathname: '/method/[methodId]', params: { methodId } };
}

/** The Ground tab, preloaded with `methodId`, for the active job. */
export function getGroundRoute(methodId: MethodId): Href {
  return { pathname: '/ground', params: { methodId } };
}

export function getInspectionRoute(params: JobMethodParams): Href {
  return { pathname: '/inspection', params: { ...params } };
}

export function getInspectionResultRoute(params: { jobId: string; inspectionId: string }): Href {
  return { pathname: '/inspection-result', params };
}

export function getWorkfaceRoute(params: JobMethodParams & { replacedPhotoId?: string }): Href {
  return { pathname: '/workface', params: { ...params } };
}

export function getTagRoute(jobId: string): Href {
  return { pathname: '/tag/[jobId]', params: { jobId } };
}

export function getPhotoRoute(params: { jobId: string; photoId: string }): Href {
  return { pathname: '/photo', params };
}

export function getEquipmentRoute(methodId: MethodId): Href {
  return { pathname: '/equipment/[methodId]', params: { methodId } };
}
