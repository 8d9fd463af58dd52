const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const INDEX = require.resolve('@vehicle-cases/domain');
const read = (file) => readFileSync(file, 'utf8');

const files = [...read(INDEX).matchAll(/ from '(.+)'/g)].map(([, path]) =>
  join(dirname(INDEX), `${path}.ts`),
);
const fileByName = new Map(
  files.flatMap((file) =>
    [...read(file).matchAll(/^export (?:async )?(?:const|function|class)\*? (\w+)/gm)].map(([, name]) => [
      name,
      file,
    ]),
  ),
);

/** The file that declares one of the domain's values. The index has any that is declared in another way. */
exports.domainFileOf = (name) => fileByName.get(name) ?? INDEX;
