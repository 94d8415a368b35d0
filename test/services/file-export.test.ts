import { Paths } from 'expo-file-system';
import { assert, constantFrom, property, string } from 'fast-check';

import { createFileName } from '@/services/file-export';

test.each([
  ['Dusk (2)', 'Dusk (2).zip'],
  ['../x', 'x.zip'],
  ['a/b:c', 'a b c.zip'],
  ['100% #1? [a|b^c]', '100 1 a b c.zip'],
  ['Kvaløya 🌌', 'Kvaløya 🌌.zip'],
  ['\u202eالشفق القطبي', 'الشفق القطبي.zip'],
  ['...', 'Polarglow.zip'],
  ['\ud83c', 'Polarglow.zip'],
])('the name %j becomes %j', (baseName, expectedFileName) => {
  expect(createFileName({ baseName, type: 'zip' })).toBe(expectedFileName);
});

test('any name gives one path segment of at most 255 bytes that survives a file URI', () => {
  const units = constantFrom('binary' as const, 'binary-ascii' as const, 'grapheme-composite' as const);
  const names = units.chain((unit) => string({ unit, maxLength: 40, size: 'max' }));
  assert(
    property(names, (name) => {
      const fileName = createFileName({ baseName: `${name} desktop`, type: 'png' });
      const uri = Paths.join('file:///documents/', `temp/${fileName}`);
      // Android parses the URI with java.net.URI, which rejects any other character.
      expect(uri).toMatch(/^file:\/\/\/documents\/temp\/[\w%()-]+\.png$/);
      expect(Paths.basename(uri)).toBe(fileName);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { examples: [['🌌'.repeat(40)]] },
  );
});
