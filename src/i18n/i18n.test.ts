import { createInstance } from 'i18next';

import openApi from '../../server/openapi.json';
import { en } from './en';
import { i18n } from './index';
import { th } from './th';

const schemas: Record<string, object> = openApi.components.schemas;

function getEnumValues(schemaName: string): string[] {
  const schema = schemas[schemaName];
  return schema && 'enum' in schema && Array.isArray(schema.enum) ? schema.enum : [];
}

function flattenStrings(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = ''): string {
  const placeholders = [...new Set(text.match(/{{\w+}}/g))];
  return placeholders
    .filter(placeholder => placeholder !== '{{count}}')
    .sort()
    .join();
}

describe('translations', () => {
  it.each(['en', 'th'])('cover every error code of the API in %s', language => {
    const missingCodes = openApi.components.schemas.ErrorCode.enum.filter(
      code => !i18n.getResource(language, 'translation', `errors.${code}`),
    );
    expect(missingCodes).toEqual([]);
  });

  it('define each error code in one area only', () => {
    const codes = Object.values(en).flatMap(area => Object.keys(area.errors));
    expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
  });

  it('cover every value of each code list', () => {
    const missingCodes = Object.entries(en.codes).flatMap(([list, labels]) =>
      getEnumValues(list.charAt(0).toUpperCase() + list.slice(1)).filter(code => !(code in labels)),
    );
    expect(missingCodes).toEqual([]);
  });

  it('use the same placeholders in both languages', () => {
    const thaiStrings = new Map(flattenStrings(th));
    const mismatches = flattenStrings(en).filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(thaiStrings.get(key)),
    );
    expect(mismatches).toEqual([]);
  });

  it('resolve plurals without Intl.PluralRules', async () => {
    const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    const instance = createInstance();
    await instance.init(i18n.options);

    const labels = [1, 2].flatMap(count =>
      ['en', 'th'].map(lng => instance.t('common.stars', { count, lng })),
    );
    pluralRules.mockRestore();

    expect(labels).toEqual(['1 star', '1 ดาว', '2 stars', '2 ดาว']);
  });

  it.each(['<b>x</b>', '=1+1', '{{phone}}', '$t(common.back)', '$&'])(
    'keep the name %s as text',
    name => {
      expect(i18n.t('common.callName', { name, lng: 'en' })).toBe(`Call ${name}`);
    },
  );
});
