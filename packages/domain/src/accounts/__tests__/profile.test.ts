import { expect, it } from 'vitest';

import { profileFieldsSchema } from '../profile';

const nameSchema = profileFieldsSchema.shape.displayName;

it.each(['Mia', '林 小雨', 'نور', '👩‍🚀'])('accepts the display name %j', (name) => {
  expect(nameSchema.parse(name)).toBe(name);
});

it.each(['\u200b', '\u3164', 'Mia\u202e', 'Mia\nBen'])('refuses the display name %j', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});
