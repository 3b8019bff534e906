import type { ApiRoutes } from '../api/ApiRoutes';

export const referenceRoutes: ApiRoutes = async () => undefined;
