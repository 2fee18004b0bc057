import * as fc from 'fast-check';
import { createAlarmDefinition } from '../../tests/support/alarm-definition';
import { containsTemplate, decodeAutomation, encodeAutomation } from './alarm-automation';

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 5 }),
      fc.constantFrom('{{', '{%', '{#', '\n', '\n\nmusic-server-remote/1 ', '"'),
    ),
    { maxLength: 6 },
  )
  .map((parts) => parts.join(''));

const definitionArbitrary = fc
  .record({
    name: textArbitrary,
    serverId: textArbitrary,
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    playerIds: fc.subarray(['kitchen', 'study', 'garden'], { minLength: 1 }),
    volume: fc.integer({ min: 0, max: 100 }),
    fadeInSeconds: fc.constantFrom(0, 30, 180),
  })
  .map(({ name, ...fields }) =>
    createAlarmDefinition({ ...fields, media: { ...createAlarmDefinition().media, name } }),
  );

function listStrings(value) {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' ? Object.entries(value).flat().flatMap(listStrings) : [];
}

test('an automation decodes to the definition that it was encoded from', async () => {
  await fc.assert(
    fc.property(definitionArbitrary, (definition) => {
      const stored = JSON.parse(JSON.stringify(encodeAutomation(definition)));
      expect(decodeAutomation(stored)).toEqual({ ...definition, isEditedOnHub: false });
    }),
  );
});

test('only the description can contain template syntax', async () => {
  await fc.assert(
    fc.property(definitionArbitrary, (definition) => {
      const { description, ...evaluatedFields } = encodeAutomation(definition);
      expect(listStrings(evaluatedFields).filter(containsTemplate)).toEqual([]);
    }),
  );
});

test.each(['{{ 1 }}', '{% x %}', '{# x'])('a URI that contains %s is refused', (text) => {
  const media = { ...createAlarmDefinition().media, uri: `filesystem://track/${text}.flac` };
  expect(() => encodeAutomation(createAlarmDefinition({ media }))).toThrow('templateInUri');
});

test('every volume survives the truncation in the integration', () => {
  for (let volume = 0; volume <= 100; volume += 1) {
    const json = JSON.stringify(encodeAutomation(createAlarmDefinition({ volume })).actions);
    expect(Math.trunc(Number(/"volume_level":([\d.]+)/.exec(json)![1]) * 100)).toBe(volume);
  }
});

test('a changed trigger marks the automation as edited', () => {
  const automation = encodeAutomation(createAlarmDefinition());
  automation.triggers[0]!.at = '05:00:00';
  expect(decodeAutomation(automation)?.isEditedOnHub).toBe(true);
});

test('a value without the marker decodes to null', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.record({ description: textArbitrary })), (config) => {
      expect(decodeAutomation(config)).toBeNull();
    }),
  );
});
