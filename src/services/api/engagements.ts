import { documentIn } from './sources';

export const engagementById = (engagementId: string) => documentIn('engagements', engagementId);
