import packageJson from '../../../../package.json';
import { LICENCES } from './licences';

it('credits exactly the runtime dependencies of package.json', () => {
  const creditedPackages = LICENCES.flatMap(licence =>
    licence.components.flatMap(component => component.packages ?? []),
  );

  expect(creditedPackages.sort()).toEqual(Object.keys(packageJson.dependencies).sort());
});
