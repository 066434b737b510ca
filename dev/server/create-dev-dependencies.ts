import path from 'node:path';
import { createLocalDependencies, type LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { lanNetworkSync } from 'lan-network';
import { getDevelopmentDatabaseUrl } from './local-databases.ts';

export function createDevDependencies(): LocalDependencies {
  return createLocalDependencies({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    FILE_DIRECTORY: path.join(import.meta.dirname, '../../.data/files'),
    // A phone on the same network reaches the API, and its download links, at this machine's address.
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://${lanNetworkSync({ noProbe: true, noDhcp: true }).address}:3000`,
    OPERATOR_EMAILS: 'operator@example.com',
  });
}
