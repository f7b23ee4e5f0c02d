import { definitionOf, KIND_NAMES } from '@dayfarer/core/records';
import { z } from 'zod';
import { describeOnEachStore } from '../support/eachStore';
import { createEveryKind } from '../support/everyKind';

describeOnEachStore('every kind of record', (server) => {
  let user;
  let changes;
  beforeAll(async () => {
    user = await server.signIn();
    changes = createEveryKind(user.id);
    await user.save(...changes);
  });

  test.each(KIND_NAMES)('%s comes back whole', async (kind) => {
    const change = changes.find((each) => each.kind === kind);
    const { fields, serverFields } = definitionOf(kind);
    const schemas = { ...fields, ...serverFields };

    const stored = await user.read(change);

    expect([...Object.keys(change.fields), 'deleted'].sort()).toEqual(Object.keys(fields).sort());
    expect(stored).toMatchObject(change.fields);
    expect(Object.keys(stored).sort()).toEqual(Object.keys(schemas).sort());
    expect(z.object(schemas).parse(stored)).toEqual(stored);
  });
});
