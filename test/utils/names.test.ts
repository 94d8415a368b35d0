import { array, assert, property, string } from 'fast-check';

import { createUniqueName, getNameError, renameRecord } from '@/utils/names';

const createRecords = (...names: string[]) => names.map((name, index) => ({ id: String(index), name }));

describe('getNameError', () => {
  test.each(['', '   ', '\n\t'])('rejects the blank name %j', (name) => {
    expect(getNameError(name)).toBe('Enter a name.');
  });

  test('rejects 41 characters', () => {
    expect(getNameError('a'.repeat(41))).toBe('Use 40 characters or fewer.');
  });

  test.each(['🌌'.repeat(40), ` ${'a'.repeat(40)} `, 'شفق قطبي', '../x', 'a/b:c', '"'])('accepts %j', (name) => {
    expect(getNameError(name)).toBeNull();
  });
});

describe('createUniqueName', () => {
  test('trims a new name', () => {
    expect(createUniqueName('  Dusk ', [])).toBe('Dusk');
  });

  test('numbers a duplicate, ignoring case', () => {
    expect(createUniqueName('dusk', createRecords('Dusk', 'DUSK (2)'))).toBe('dusk (3)');
  });

  test('shortens a 40-character duplicate by whole code points', () => {
    const name = '🌌'.repeat(40);
    expect(createUniqueName(name, createRecords(name))).toBe(`${'🌌'.repeat(36)} (2)`);
  });

  test('throws the reason for an invalid name', () => {
    expect(() => createUniqueName(' ', [])).toThrow('Enter a name.');
  });

  test('yields valid, distinct names for any repeated input', () => {
    const validName = string({ unit: 'binary', minLength: 1, maxLength: 40, size: 'max' }).filter(
      (text) => !getNameError(text),
    );
    assert(
      property(array(validName, { maxLength: 5 }), (texts) => {
        const records: { name: string }[] = [];
        for (const text of [...texts, ...texts, ...texts]) records.push({ name: createUniqueName(text, records) });
        expect(records.filter(({ name }) => getNameError(name))).toEqual([]);
        expect(new Set(records.map(({ name }) => name.toLowerCase())).size).toBe(records.length);
      }),
    );
  });
});

describe('renameRecord', () => {
  test("adds no suffix to the record's own name", () => {
    expect(renameRecord(createRecords('Dusk'), '0', 'DUSK')).toEqual(createRecords('DUSK'));
  });

  test("numbers another record's name", () => {
    expect(renameRecord(createRecords('Dusk', 'Dawn'), '1', 'Dusk')).toEqual(createRecords('Dusk', 'Dusk (2)'));
  });
});
