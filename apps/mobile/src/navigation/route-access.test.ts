import { globSync } from 'node:fs';
import path from 'node:path';
import { ROUTE_GROUPS } from './route-access.ts';

/** The files of a tab group are one route of the root stack. */
function getRouteName(filePath) {
  return filePath.startsWith('(') ? path.dirname(filePath) : filePath.replace(/\.tsx$/, '');
}

it('assigns every route file to exactly one group', () => {
  const filePaths = globSync('**/*.tsx', { cwd: path.join(__dirname, '../app'), exclude: ['_layout.tsx'] });
  const expectedNames = [...new Set(filePaths.map(getRouteName))].sort();

  const declaredNames = ROUTE_GROUPS.flatMap((group) => group.routeNames).sort();

  expect(declaredNames).toEqual(expectedNames);
});
