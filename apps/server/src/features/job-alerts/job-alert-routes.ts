// SKELETON
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';

export function registerJobAlertRoutes(_server: ApiServer, _dependencies: Dependencies): void {}
